import {
  connectChatChannel,
  disconnectChatChannel,
  getChatChannelReference,
  getMessageSettingsReference,
  saveMessageTemplate,
  sendChatNotification,
  syncChatTemplates,
} from "../data/messages.js";
import { resolveTemplates } from "../domain/message.js";
import { useLiveDocument } from "./useLiveData.js";
import { useMutation } from "./useMutation.js";

/** `data` maps each message kind to its template. */
export function useMessageTemplates() {
  const result = useLiveDocument("messageSettings", getMessageSettingsReference);
  return result.data === undefined ? result : { ...result, data: resolveTemplates(result.data) };
}

/** For owners. `data` is null without a connected channel. */
export function useChatChannel() {
  return useLiveDocument("chatChannel", getChatChannelReference);
}

export function useSaveMessageTemplate(options) {
  return useMutation(saveMessageTemplate, options);
}

export function useConnectChatChannel(options) {
  return useMutation(connectChatChannel, options);
}

export function useDisconnectChatChannel(options) {
  return useMutation(disconnectChatChannel, options);
}

export function useSyncChatTemplates(options) {
  return useMutation(syncChatTemplates, options);
}

export function useSendChatNotification(options) {
  return useMutation(sendChatNotification, options);
}
