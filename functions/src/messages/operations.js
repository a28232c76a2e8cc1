export { connectChatChannel } from "./connectChatChannel.js";
export { disconnectChatChannel } from "./disconnectChatChannel.js";
export { sendChatNotification } from "./sendChatNotification.js";
export { syncChatTemplates } from "./syncChatTemplates.js";
