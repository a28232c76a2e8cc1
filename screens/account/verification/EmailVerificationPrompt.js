import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../../components/EmptyState.js";
import ErrorText from "../../../components/ErrorText.js";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import SaveButton from "../../../components/SaveButton.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import TextButton from "../../../components/TextButton.js";
import { confirmEmailVerification, sendVerificationEmail } from "../../../data/account/auth.js";
import { useErrorToast } from "../../../hooks/useErrorMessage.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSession } from "../../../hooks/useSession.js";
import CorrectEmailSheet from "./CorrectEmailSheet.js";

/** A whole screen, which its parent renders while useNeedsEmailVerification is true. */
export default function EmailVerificationPrompt() {
  const { t, i18n } = useTranslation();
  const { email } = useSession().staff;
  const showErrorToast = useErrorToast();
  const [recipient, setRecipient] = useState(null);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const isSent = recipient === email;
  const sendMutation = useMutation(sendVerificationEmail, {
    successMessage: t("verification.sent"),
    onSuccess: () => setRecipient(email),
    onError: showErrorToast,
  });
  const confirmMutation = useMutation(confirmEmailVerification);

  return (
    <ScreenContainer
      title={t("verification.title")}
      footer={
        <>
          <ErrorText error={confirmMutation.error} />
          <SaveButton
            mutation={sendMutation}
            variant={isSent ? "tonal" : "primary"}
            icon="mail-outline"
            label={isSent ? t("verification.resend") : t("verification.send")}
            onPress={() => sendMutation.run({ language: i18n.language })}
          />
          <SaveButton
            mutation={confirmMutation}
            variant={isSent ? "primary" : "tonal"}
            label={t("verification.confirm")}
            onPress={() => confirmMutation.run()}
          />
        </>
      }
    >
      <EmptyState
        illustration="shield"
        title={isSent ? t("verification.sentTitle") : t("verification.promptTitle")}
        hint={isSent ? t("verification.sentHint") : t("verification.promptHint")}
      />
      <ListCard>
        <ListRow
          leading={<IconTile icon="mail-outline" />}
          title={t("auth.email")}
          subtitle={email}
          action={
            <TextButton label={t("verification.correct")} onPress={() => setIsCorrecting(true)} />
          }
        />
      </ListCard>
      {isCorrecting && <CorrectEmailSheet email={email} onClose={() => setIsCorrecting(false)} />}
    </ScreenContainer>
  );
}
