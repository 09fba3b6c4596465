import {z} from 'zod/v3';

export interface PushMessage {
  title: string;
  body: string;
}

export interface PushService {
  /** Resolves to this device's token. */
  register(): Promise<string>;
  /** Returns a function that stops listening. */
  onReceive(handler: (message: PushMessage) => void): () => void;
  /** Succeeds when the device is not registered. */
  unregister(): Promise<void>;
}

export interface PushSender {
  /** Skips tokens that no longer lead to a device. */
  send(tokens: string[], message: PushMessage): Promise<void>;
}

const tokenSchema = z.string().min(1).max(4096);

export const savePushTokenCall = {
  name: 'savePushToken',
  input: z.object({
    token: tokenSchema,
    platform: z.enum(['ios', 'android', 'other']),
  }),
  output: z.null(),
};

export const dropPushTokenCall = {
  name: 'dropPushToken',
  input: z.object({token: tokenSchema}),
  output: z.null(),
};
