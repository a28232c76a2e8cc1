import { useTranslation } from "react-i18next";
import { useNeedsEmailVerification } from "../../../hooks/account/useAuthUser.js";
import EmailVerificationPrompt from "../../account/verification/EmailVerificationPrompt.js";
import CommunityForm from "./CommunityForm.js";

export default function CreateCommunityScreen() {
  const { t } = useTranslation();

  if (useNeedsEmailVerification()) return <EmailVerificationPrompt />;
  return <CommunityForm title={t("community.form.create")} />;
}
