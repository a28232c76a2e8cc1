import { StyleSheet } from "react-native";
import Column from "../../components/Column.js";
import Text from "../../components/Text.js";
import { formatRupiah } from "../../domain/money.js";

/** An amount beside a footer's button. The button's label wraps before the amount does. */
export default function FooterAmount({ label, amountIdr, tone }) {
  return (
    <Column accessible style={styles.amount}>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant="title" tone={tone}>
        {formatRupiah(amountIdr)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  amount: { flexGrow: 3 },
});
