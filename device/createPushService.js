/** Returns a PushService that delivers messages inside the running app, with no push vendor. */
export function createPushService() {
  const handlers = new Set();

  return {
    /** Resolves to the device's push token. In-app delivery has none. */
    register: async () => null,

    /** Calls `handler({ title, body })` for each message, and returns the unsubscribe function. */
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },

    show(title, body) {
      handlers.forEach((handler) => handler({ title, body }));
    },
  };
}
