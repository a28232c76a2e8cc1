import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import { useCanOpenRoute } from "../../hooks/useCanOpenRoute.js";

/** Opens the import of `kind`. Renders nothing for a role that cannot import. */
export default function ImportButton({ kind, communityId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();
  if (!canOpenRoute("Import")) return null;

  return (
    <Button
      variant="tonal"
      icon="cloud-upload-outline"
      label={t(`imports.kinds.${kind}.open`)}
      onPress={() => navigation.navigate("Import", { kind, communityId })}
    />
  );
}
