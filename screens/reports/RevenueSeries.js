import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import TextButton from "../../components/TextButton.js";
import { getBusinessDate } from "../../domain/businessDate.js";
import { formatRupiah } from "../../domain/money.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { radii, sizes, spacing, tones } from "../../theme/index.js";
import { getServerTime } from "../../utils/serverTime.js";
import { formatSeriesKey } from "./reportLabels.js";
import RevenueChart from "./RevenueChart.js";

const AXIS_LABEL_STEPS = { day: 3, month: 7, year: 2 };

/** The chart, and the value of its selected bar. The highest bar is selected first. */
export default function RevenueSeries({ unit, series, onOpenPeriod }) {
  const { t } = useTranslation();
  const { formatPeriod, timeZone } = useFormatters();
  const values = series.map(({ revenueIdr }) => revenueIdr);
  const [selectedIndex, setSelectedIndex] = useState(values.indexOf(Math.max(...values)));

  function formatAxisLabel(key) {
    if (unit === "year") return formatPeriod(key, "shortMonth");
    return unit === "day" ? key.slice(-2) : String(Number(key.slice(-2)));
  }

  const bars = series.map(({ key, revenueIdr }, index) => ({
    key,
    revenueIdr,
    label: formatSeriesKey(key, unit, formatPeriod),
    axisLabel: index % AXIS_LABEL_STEPS[unit] === 0 ? formatAxisLabel(key) : null,
  }));
  const selectedBar = bars[selectedIndex];
  const hasStarted = selectedBar.key <= getBusinessDate(getServerTime(), timeZone);

  return (
    <>
      <RevenueChart bars={bars} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      <Row style={styles.selection}>
        <Text variant="label" aria-live="polite" style={styles.selectionText}>
          {`${selectedBar.label} · ${formatRupiah(selectedBar.revenueIdr)}`}
        </Text>
        {unit !== "day" && hasStarted && (
          <TextButton
            label={t("reports.openPeriod")}
            onPress={() => onOpenPeriod(selectedBar.key)}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  selection: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    backgroundColor: tones.primary.tint,
    borderRadius: radii.tile,
  },
  selectionText: { flex: 1, paddingVertical: spacing.sm },
});
