import { OWNER_ROLES } from "../../domain/roles.js";

export const messageRoutes = [
  {
    name: "MessageSettings",
    getComponent: () => require("../../screens/messages/MessageSettingsScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "MessageTemplate",
    getComponent: () => require("../../screens/messages/MessageTemplateScreen.js").default,
    roles: OWNER_ROLES,
  },
  {
    name: "ChatChannelForm",
    getComponent: () => require("../../screens/messages/ChatChannelFormScreen.js").default,
    roles: OWNER_ROLES,
  },
];
