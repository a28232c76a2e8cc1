import { useTranslation } from "react-i18next";
import RecordScreen from "../../components/RecordScreen.js";
import { usePackage } from "../../hooks/prepaid/usePrepaid.js";
import { useServices } from "../../hooks/services/useServices.js";
import { combineResults } from "../../hooks/useLiveData.js";
import PackageForm from "./catalog/PackageForm.js";

/** A null `packageId` adds a package. */
export default function PackageFormScreen({ route }) {
  const { t } = useTranslation();
  const { packageId } = route.params;
  const title = packageId ? t("packages.edit") : t("packages.newPackage");
  const result = combineResults({ storedPackage: usePackage(packageId), services: useServices() });

  return (
    <RecordScreen title={title} result={result}>
      {(records) => <PackageForm title={title} {...records} />}
    </RecordScreen>
  );
}
