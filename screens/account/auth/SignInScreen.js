import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "../../../components/Button.js";
import Column from "../../../components/Column.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import LegalLinks from "../LegalLinks.js";
import BrandHeader from "./BrandHeader.js";
import PromptLink from "./PromptLink.js";
import SignInForm from "./SignInForm.js";
import SignOutNotice from "./SignOutNotice.js";

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();

  return (
    <ScreenContainer isForm>
      <BrandHeader title={t("auth.tagline")} message={t("auth.description")} />
      <SignOutNotice />
      <SignInForm />
      <Column style={styles.links}>
        <Button
          variant="outline"
          label={t("auth.registerBusiness")}
          onPress={() => navigation.navigate("Register", { nextRouteName: "CreateBusiness" })}
        />
        <PromptLink
          prompt={t("auth.staffPrompt")}
          label={t("auth.useInviteCode")}
          onPress={() => navigation.navigate("Register", { nextRouteName: "JoinBusiness" })}
        />
        <Column fill />
        <LegalLinks />
      </Column>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  links: { flexGrow: 1 },
});
