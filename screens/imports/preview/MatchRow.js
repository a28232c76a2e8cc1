import { useState } from "react";
import { useTranslation } from "react-i18next";
import ListRow from "../../../components/ListRow.js";
import OptionSheet from "../../../components/OptionSheet.js";
import StatusBadge from "../../../components/StatusBadge.js";
import { formatPhoneNumber } from "../../../domain/phoneNumber.js";
import { formatTotals } from "../importDisplay.js";
import RowNumber from "../RowNumber.js";

export default function MatchRow({ kind, match, resolution, onChange }) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { rowNumber, name, storedName, storedPhone, canAdd } = match;
  const storedText = [storedName, storedPhone && formatPhoneNumber(storedPhone)]
    .filter(Boolean)
    .join("\n");
  const [missingText, fullText] = [match.missingTotals, match.totals].map(
    (totals) => formatTotals(t, totals) || undefined,
  );
  // A service's name is unique, and it has no balance.
  const hasChoice = kind !== "services";
  const options = [
    { value: "skip", label: t("imports.matches.options.skip") },
    canAdd && {
      value: "add",
      label: t("imports.matches.options.add", { name: storedName }),
      description: missingText,
    },
    { value: "create", label: t("imports.matches.options.create"), description: fullText },
  ].filter(Boolean);
  const skippedText = match.isChanged
    ? t("imports.matches.changed", { totals: fullText })
    : missingText;
  const details = [
    t("imports.matches.storedAs", { name: storedText }),
    { skip: skippedText, add: missingText, create: fullText }[resolution],
  ];

  return (
    <>
      <ListRow
        leading={<RowNumber rowNumber={rowNumber} tone="neutral" />}
        title={name}
        subtitle={details.filter(Boolean).join("\n")}
        trailing={
          <StatusBadge
            tone={resolution === "skip" ? "neutral" : "success"}
            icon={hasChoice ? "chevron-down" : undefined}
            label={t(`imports.matches.resolutions.${resolution}`)}
          />
        }
        onPress={hasChoice ? () => setIsChoosing(true) : undefined}
      />
      {isChoosing && (
        <OptionSheet
          title={name}
          options={options}
          value={resolution}
          onChange={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
