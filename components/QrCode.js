import { create as createQrSymbol } from "qrcode";
import { useMemo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors } from "../theme/index.js";

function createQrPath(value) {
  const { size: moduleCount, data } = createQrSymbol(value).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % moduleCount} ${Math.floor(index / moduleCount)}h1v1h-1z` : "",
  );
  return { moduleCount, path: squares.join("") };
}

/** Needs a white surface around it, as its quiet zone. */
export default function QrCode({ value, size, label }) {
  const { moduleCount, path } = useMemo(() => createQrPath(value), [value]);

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={path} fill={colors.text} />
      </Svg>
    </View>
  );
}
