import type {PushMessage, PushSender, PushService} from '../../types/push';
import {askStandIn} from './askStandIn';

/** Receives while the app is open, by asking the stand-in at intervals. */
export function createLocalPush(origin: string, pollMs = 2000): PushService {
  const handlers = new Set<(message: PushMessage) => void>();
  let device:
    | {token: string; timer: ReturnType<typeof setInterval>}
    | undefined;

  const post = async <Answer>(path: string) =>
    (
      await askStandIn(origin + path, {method: 'POST'})
    ).json() as Promise<Answer>;

  async function collect(token: string) {
    // With no connection, messages wait for a later try.
    const messages = await post<PushMessage[]>(
      `/devices/${token}/collect`,
    ).catch(() => []);
    messages.forEach(message => handlers.forEach(handle => handle(message)));
  }

  return {
    async register() {
      if (!device) {
        const token = await post<string>('/devices');
        device = {token, timer: setInterval(() => collect(token), pollMs)};
      }
      return device.token;
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
    async unregister() {
      if (device) {
        const {token, timer} = device;
        device = undefined;
        clearInterval(timer);
        await askStandIn(`${origin}/devices/${token}`, {method: 'DELETE'});
      }
    },
  };
}

export function createLocalPushSender(origin: string): PushSender {
  return {
    async send(tokens, message) {
      await askStandIn(`${origin}/messages`, {
        method: 'POST',
        headers: {'content-type': 'application/json'},
        body: JSON.stringify({tokens, message}),
      });
    },
  };
}
