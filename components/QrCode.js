import { View } from "react-native";
import QRCodeSvg from "react-native-qrcode-svg";
import { colors } from "../theme/index.js";

export default function QrCode({ value, size, label }) {
  return (
    <View accessible role="img" aria-label={label}>
      <QRCodeSvg value={value} size={size} color={colors.text} backgroundColor={colors.card} />
    </View>
  );
}
