import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import Button from "../../../components/Button.js";
import Text from "../../../components/Text.js";
import { getOmittedTotals, getResolution } from "../../../domain/imports/resolutions.js";
import { sumTotals } from "../../../domain/reports/totals.js";
import { formatTotals } from "../importDisplay.js";
import RowSection from "../RowSection.js";
import MatchRow from "./MatchRow.js";

/** `onResolve` receives the changed resolutions by row number. */
export default function MatchSection({ kind, matches, resolutions, omittedMatches, onResolve }) {
  const { t } = useTranslation();
  const addableMatches = omittedMatches.filter(({ canAdd }) => canAdd);

  function addAllBalances() {
    onResolve(Object.fromEntries(addableMatches.map(({ rowNumber }) => [rowNumber, "add"])));
  }

  return (
    <RowSection
      title={t("imports.matches.title")}
      rows={matches}
      renderRow={(match) => (
        <MatchRow
          kind={kind}
          match={match}
          resolution={getResolution(match, resolutions)}
          onChange={(resolution) => onResolve({ [match.rowNumber]: resolution })}
        />
      )}
    >
      <Text variant="caption" tone="secondary">
        {t(`imports.kinds.${kind}.matchHint`)}
      </Text>
      {omittedMatches.length > 0 && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          title={t("imports.matches.omitted", { count: omittedMatches.length })}
          message={formatTotals(t, sumTotals(omittedMatches.map(getOmittedTotals)))}
        />
      )}
      {addableMatches.length > 1 && (
        <Button variant="tonal" label={t("imports.matches.addAll")} onPress={addAllBalances} />
      )}
    </RowSection>
  );
}
