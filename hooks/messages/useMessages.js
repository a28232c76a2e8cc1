import {
  getChatChannelReference,
  getMessageSettingsReference,
} from "../../data/messages/messages.js";
import { resolveTemplates } from "../../domain/messages/message.js";
import { useLiveDocument } from "../useLiveData.js";

/** `data` maps each message kind to its template. */
export function useMessageTemplates() {
  const result = useLiveDocument("messageSettings", getMessageSettingsReference);
  return result.data === undefined ? result : { ...result, data: resolveTemplates(result.data) };
}

/** For owners. `data` is null without a connected channel. */
export function useChatChannel() {
  return useLiveDocument("chatChannel", getChatChannelReference);
}
