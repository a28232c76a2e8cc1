import { createPushService } from "../../device/createPushService.js";

/** `log` holds each shown message; `emitMessage(message)` fires the handlers as a vendor would. */
export function createFakePushService() {
  const pushService = createPushService();
  const log = [];
  pushService.onMessage((message) => log.push(message));
  return { ...pushService, log, emitMessage: ({ title, body }) => pushService.show(title, body) };
}
