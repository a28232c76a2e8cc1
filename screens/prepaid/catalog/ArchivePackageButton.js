import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import ErrorText from "../../../components/ErrorText.js";
import SaveButton from "../../../components/SaveButton.js";
import Text from "../../../components/Text.js";
import { setPackageArchived } from "../../../data/prepaid/commands.js";
import { useMutation } from "../../../hooks/useMutation.js";

export default function ArchivePackageButton({ catalogPackage: { id: packageId, archived } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useMutation(setPackageArchived, {
    successMessage: archived ? t("packages.restored") : t("packages.archived"),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <>
      <SaveButton
        mutation={mutation}
        variant={archived ? "tonal" : "dangerTonal"}
        icon="archive-outline"
        label={archived ? t("packages.restore") : t("packages.archive")}
        onPress={() => mutation.run({ packageId, archived: !archived })}
      />
      <ErrorText error={mutation.error} />
      <Text variant="caption" tone="secondary" align="center">
        {t("packages.soldUnchanged")}
      </Text>
    </>
  );
}
