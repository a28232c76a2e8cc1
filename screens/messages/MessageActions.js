import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import Button from "../../components/Button.js";
import Row from "../../components/Row.js";
import { sendChatNotification } from "../../data/messages/messages.js";
import { useDocumentId } from "../../hooks/useDocumentId.js";
import { useErrorMessage } from "../../hooks/useErrorMessage.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSession } from "../../hooks/useSession.js";
import { useSharing } from "../../hooks/useSharing.js";
import { showToast } from "../../hooks/useToastStore.js";

/** Sends through the business's channel where it can, and otherwise offers a WhatsApp draft. */
export default function MessageActions({ order, kind, text, onDone }) {
  const { t } = useTranslation();
  const { business } = useSession();
  const { copyText, openWhatsApp } = useSharing();
  const getErrorMessage = useErrorMessage();
  const messageId = useDocumentId();
  // The user can close the sheet and start other work before the server answers.
  const isOpenRef = useRef(true);
  const mutation = useMutation(sendChatNotification, {
    successMessage: t("messages.sent"),
    onSuccess() {
      if (isOpenRef.current) onDone();
    },
    onError() {
      if (isOpenRef.current) return;
      showToast(t("messages.notSent", { name: order.customerName, code: order.code }), "danger");
    },
  });
  const canUseChannel =
    business.hasChatChannel && order.customerPhone && !mutation.isDisabled && !mutation.error;

  useEffect(() => {
    isOpenRef.current = true;
    return () => {
      isOpenRef.current = false;
    };
  }, []);

  function openDraft() {
    onDone();
    openWhatsApp({ phone: order.customerPhone, text });
  }

  function copyMessage() {
    onDone();
    copyText(text);
  }

  return (
    <>
      {mutation.error && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={t("messages.fallback", { cause: getErrorMessage(mutation.error) })}
        />
      )}
      <Row>
        <Button
          variant="tonal"
          icon="copy-outline"
          label={t("common.copy")}
          onPress={copyMessage}
        />
        {canUseChannel ? (
          <Button
            fill
            icon="send"
            label={t("messages.send")}
            isLoading={mutation.isPending}
            onPress={() => mutation.run({ messageId, orderId: order.id, kind })}
          />
        ) : (
          <Button
            fill
            icon="logo-whatsapp"
            label={t("messages.openWhatsApp")}
            onPress={openDraft}
          />
        )}
      </Row>
    </>
  );
}
