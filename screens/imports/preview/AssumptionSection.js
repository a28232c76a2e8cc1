import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import SelectField from "../../../components/SelectField.js";
import { DEFAULT_TURNAROUND_HOURS } from "../../../domain/imports/importSchemas.js";
import { useSession } from "../../../hooks/useSession.js";
import { formatTurnaround } from "../../services/serviceDisplay.js";
import HistoryFields from "./HistoryFields.js";

const TURNAROUND_PRESET_HOURS = [24, 48, 72, 120];
const MAX_LISTED_PACKAGE_COUNT = 10;

/** The values that the import needs and the file does not hold. `totals` are those to import. */
export default function AssumptionSection({ request, preview, previewMutation, totals }) {
  const { t } = useTranslation();
  const { branches } = useSession();
  const { kind, settings } = request;
  const { packages = [], usesDefaultTurnaround } = preview.assumptions;
  const needsBranch = ["balanceIdr", "depositIdr", "packageHundredths"].some(
    (name) => name in totals,
  );
  const packageLines = packages
    .slice(0, MAX_LISTED_PACKAGE_COUNT)
    .map(({ name, serviceNames }) => `${name}: ${serviceNames.join(", ")}`);

  function changeSettings(changes) {
    previewMutation.run({ ...request, settings: { ...settings, ...changes } });
  }

  return (
    <>
      {needsBranch && branches.length > 1 && (
        <SelectField
          label={t("imports.assumptions.branch")}
          hint={t("imports.assumptions.branchHint")}
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
          value={settings.branchId}
          onChange={(branchId) => changeSettings({ branchId })}
        />
      )}
      {packages.length > 0 && (
        <Banner
          icon="ticket-outline"
          title={t("imports.assumptions.packages")}
          message={packageLines.join("\n")}
        />
      )}
      {usesDefaultTurnaround && (
        <SelectField
          label={t("imports.assumptions.turnaround")}
          options={TURNAROUND_PRESET_HOURS.map((value) => ({
            value,
            label: formatTurnaround(t, value),
          }))}
          value={settings.turnaroundHours ?? DEFAULT_TURNAROUND_HOURS}
          onChange={(turnaroundHours) => changeSettings({ turnaroundHours })}
        />
      )}
      {kind === "members" && (
        <HistoryFields
          preview={preview}
          previewMutation={previewMutation}
          onChangeYear={(year) =>
            previewMutation.run({ ...request, layout: { ...request.layout, year } })
          }
          onChangeSettings={changeSettings}
        />
      )}
    </>
  );
}
