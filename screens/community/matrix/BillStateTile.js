import { StyleSheet, View } from "react-native";
import Icon from "../../../components/Icon.js";
import { tones } from "../../../theme/index.js";
import { BILL_STATE_STYLES } from "../bills/billDisplay.js";

export default function BillStateTile({ state, size }) {
  const { icon, tone } = BILL_STATE_STYLES[state];
  const shape = { width: size, height: size, borderRadius: size / 3 };

  return (
    <View style={[styles.tile, shape, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} tone={tone} size={size * 0.55} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
