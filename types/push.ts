export interface PushMessage {
  title: string;
  body: string;
}

export interface PushService {
  /** Resolves to this device's token. */
  register(): Promise<string>;
  /** Returns a function that stops listening. */
  onReceive(handler: (message: PushMessage) => void): () => void;
  unregister(): Promise<void>;
}

export interface PushSender {
  send(tokens: string[], message: PushMessage): Promise<void>;
}
