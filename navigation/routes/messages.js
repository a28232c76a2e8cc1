import { OWNER_ROLES } from "../../domain/roles.js";
import ChatChannelFormScreen from "../../screens/messages/ChatChannelFormScreen.js";
import MessageSettingsScreen from "../../screens/messages/MessageSettingsScreen.js";
import MessageTemplateScreen from "../../screens/messages/MessageTemplateScreen.js";

export const messageRoutes = [
  { name: "MessageSettings", component: MessageSettingsScreen, roles: OWNER_ROLES },
  { name: "MessageTemplate", component: MessageTemplateScreen, roles: OWNER_ROLES },
  { name: "ChatChannelForm", component: ChatChannelFormScreen, roles: OWNER_ROLES },
];
