import type {PushMessage, PushService} from '../../src/platform/types';

/** Push with no vendor: a message never leaves the process, so it reaches only an open app. */
export function createLocalPush(
  display: (title: string, body: string) => void | Promise<void>,
): PushService {
  const handlers = new Set<(message: PushMessage) => void>();
  return {
    register: async () => {},
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    async show(title, body) {
      for (const handler of handlers) handler({title, body});
      await display(title, body);
    },
  };
}
