import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconButton from "../../../components/IconButton.js";

export default function SettingsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="settings-outline"
      label={t("community.settings.title")}
      onPress={() => navigation.navigate("CommunitySettings")}
    />
  );
}
