import { memo } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, useWindowDimensions } from "react-native";
import Column from "../../../components/Column.js";
import Icon from "../../../components/Icon.js";
import { MAX_FONT_SCALE } from "../../../components/Text.js";
import { canAdvanceOrder, canWeighOrder } from "../../../domain/orders/orderActions.js";
import { useSession } from "../../../hooks/useSession.js";
import { colors, radii, spacing } from "../../../theme/index.js";
import { formatTotalQuantity } from "../../../utils/orderDisplay.js";
import AdvanceButton from "../AdvanceButton.js";
import OrderRowLayout from "../OrderRowLayout.js";
import { useOrderTiming } from "../useOrderTiming.js";
import WeighButton from "../WeighButton.js";

// One word of the label fits on each line.
const BUTTON_WIDTH = 72;

/**
 * `dueStyle` is the date style of the due time. `onToggle(order)` is called by a long press, and by
 * a press while `isSelecting`.
 */
function OrderRow({ order, dueStyle, isAdvancing, isSelecting, isSelected, onAdvance, onToggle }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { staff, selectedBranchId, getBranch } = useSession();
  const timing = useOrderTiming(order, dueStyle);
  const canAdvance = canAdvanceOrder(staff, order);
  const toggleOrder = canAdvance ? () => onToggle(order) : undefined;
  // Under "all branches", the code's prefix names the branch unless the order was transferred.
  const showsBranch = order.branchId !== (selectedBranchId ?? order.originBranchId);
  const rowProps = {
    order,
    title: order.customerName,
    details: [
      formatTotalQuantity(order.lines),
      order.transferId === null ? timing.shortText : t("orders.badges.inTransit"),
      showsBranch && getBranch(order.branchId).name,
    ],
  };

  if (isSelecting) {
    const checkbox = (
      <Column align="center" style={styles.checkbox}>
        <Icon
          name={isSelected ? "checkbox" : "square-outline"}
          size={26}
          tone={isSelected ? "primary" : "secondary"}
        />
      </Column>
    );
    return (
      <OrderRowLayout
        {...rowProps}
        role="checkbox"
        aria-checked={isSelected}
        leading={canAdvance && checkbox}
        disabled={!canAdvance}
        onPress={toggleOrder}
      />
    );
  }

  const width = BUTTON_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const buttonProps = { variant: "tonal", size: "small", order, style: [styles.button, { width }] };
  if (canWeighOrder(staff, order)) {
    return <OrderRowLayout {...rowProps} action={<WeighButton {...buttonProps} />} />;
  }

  const action = isAdvancing ? (
    <ActivityIndicator color={colors.primary} style={{ width }} />
  ) : (
    <AdvanceButton {...buttonProps} onAdvance={onAdvance} />
  );

  return <OrderRowLayout {...rowProps} action={canAdvance && action} onLongPress={toggleOrder} />;
}

export default memo(OrderRow);

const styles = StyleSheet.create({
  checkbox: { width: 40 },
  button: {
    gap: 0,
    marginRight: -spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
  },
});
