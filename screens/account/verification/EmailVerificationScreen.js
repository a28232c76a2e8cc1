import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import EmptyState from "../../../components/EmptyState.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { useNeedsEmailVerification } from "../../../hooks/account/useAuthUser.js";
import EmailVerificationPrompt from "./EmailVerificationPrompt.js";

export default function EmailVerificationScreen({ navigation }) {
  const { t } = useTranslation();

  if (useNeedsEmailVerification()) return <EmailVerificationPrompt />;
  return (
    <ScreenContainer
      title={t("verification.title")}
      footer={<Button label={t("common.done")} onPress={() => navigation.goBack()} />}
    >
      <EmptyState
        icon="checkmark-circle-outline"
        tone="success"
        title={t("verification.verified")}
        hint={t("verification.verifiedHint")}
      />
    </ScreenContainer>
  );
}
