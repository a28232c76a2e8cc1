import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../components/ConfirmSheet.js";
import TextButton from "../../components/TextButton.js";
import { disconnectChatChannel } from "../../data/messages/messages.js";
import { useMutation } from "../../hooks/useMutation.js";

export default function DisconnectChannelButton({ channel }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useMutation(disconnectChatChannel, {
    successMessage: t("messages.channel.disconnected"),
    onSuccess: () => setIsConfirming(false),
  });

  return (
    <>
      <TextButton
        tone="danger"
        label={t("messages.channel.disconnect")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t("messages.channel.disconnectTitle")}
          message={t("messages.channel.disconnectMessage", { phone: channel.displayPhone })}
          confirmLabel={t("messages.channel.disconnect")}
          mutation={mutation}
          onConfirm={mutation.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
