import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../../components/Card.js";
import EmptyState from "../../../components/EmptyState.js";
import ErrorText from "../../../components/ErrorText.js";
import SaveButton from "../../../components/SaveButton.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import Text from "../../../components/Text.js";
import TextButton from "../../../components/TextButton.js";
import { confirmEmailVerification, sendVerificationEmail } from "../../../data/account/auth.js";
import { useErrorToast } from "../../../hooks/useErrorMessage.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSession } from "../../../hooks/useSession.js";
import { spacing } from "../../../theme/index.js";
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
        icon={isSent ? "mail-unread-outline" : "mail-outline"}
        title={isSent ? t("verification.sentTitle") : t("verification.promptTitle")}
        hint={isSent ? t("verification.sentHint") : t("verification.promptHint")}
      >
        <Card style={styles.address}>
          <Text variant="section" align="center">
            {email}
          </Text>
          <TextButton label={t("verification.correct")} onPress={() => setIsCorrecting(true)} />
        </Card>
      </EmptyState>
      {isCorrecting && <CorrectEmailSheet email={email} onClose={() => setIsCorrecting(false)} />}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  address: { gap: 0, paddingHorizontal: spacing.lg, paddingBottom: 0 },
});
