import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import SignInForm from "../../account/auth/SignInForm.js";

export default function EmailSignInScreen() {
  const { t } = useTranslation();

  return (
    <ScreenContainer isForm title={t("pins.useEmail")}>
      <SignInForm />
      <Banner icon="phone-portrait-outline" message={t("pins.emailNotice")} />
    </ScreenContainer>
  );
}
