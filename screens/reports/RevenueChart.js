import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import Column from "../../components/Column.js";
import Divider from "../../components/Divider.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { formatRupiah } from "../../domain/money.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { colors, spacing } from "../../theme/index.js";

const PLOT_HEIGHT = 104;
const AXIS_HEIGHT = 22;
const AXIS_LABEL_WIDTH = 44;
const BAR_WIDTH_RATIO = 0.7;

/** `bars` are `{ key, revenueIdr, label, axisLabel }`. Refunds can make a bar negative. */
export default function RevenueChart({ bars, selectedIndex, onSelect }) {
  const { formatCompactRupiah } = useFormatters();
  const [width, setWidth] = useState(0);
  const values = bars.map(({ revenueIdr }) => revenueIdr);
  const maxIdr = Math.max(...values.map(Math.abs));
  const negativeRangeIdr = Math.abs(Math.min(0, ...values));
  const heightPerIdr = PLOT_HEIGHT / (maxIdr + negativeRangeIdr);
  const columnWidth = width / bars.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const data = values.map((value, index) => ({
    value,
    frontColor: index === selectedIndex ? colors.primary : colors.primaryMuted,
  }));

  return (
    <Column>
      <Text variant="micro" tone="secondary" align="right">
        {formatCompactRupiah(maxIdr)}
      </Text>
      <Divider isDashed />
      <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {maxIdr > 0 && (
          <BarChart
            data={data}
            width={width}
            height={maxIdr * heightPerIdr}
            maxValue={maxIdr}
            noOfSections={1}
            noOfSectionsBelowXAxis={negativeRangeIdr > 0 ? 1 : 0}
            negativeStepValue={negativeRangeIdr || undefined}
            negativeStepHeight={negativeRangeIdr * heightPerIdr}
            barWidth={barWidth}
            barBorderRadius={spacing.xs}
            spacing={columnWidth - barWidth}
            initialSpacing={(columnWidth - barWidth) / 2}
            endSpacing={0}
            xAxisColor={colors.border}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            yAxisExtraHeight={0}
            hideYAxisText
            hideRules
            disableScroll
            disablePress
          />
        )}
        {/* A short or empty bar is too small to press, so each column is a full-height control. */}
        <Row gap={0} align="stretch" style={StyleSheet.absoluteFill}>
          {bars.map(({ key, label, axisLabel, revenueIdr }, index) => (
            <Touchable
              key={key}
              aria-label={label}
              aria-valuetext={formatRupiah(revenueIdr)}
              aria-selected={index === selectedIndex}
              onPress={() => onSelect(index)}
              style={styles.column}
            >
              {axisLabel && (
                <Text
                  variant="micro"
                  tone="secondary"
                  align="center"
                  allowFontScaling={false}
                  style={styles.axisLabel}
                >
                  {axisLabel}
                </Text>
              )}
            </Touchable>
          ))}
        </Row>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { height: PLOT_HEIGHT + AXIS_HEIGHT },
  column: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  axisLabel: { width: AXIS_LABEL_WIDTH, pointerEvents: "none" },
});
