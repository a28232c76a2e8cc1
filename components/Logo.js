import Svg, { Circle, Rect } from "react-native-svg";
import { colors } from "../theme/index.js";

export default function Logo({ size = 56 }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={colors.primary} />
      <Rect x={23} y={22} width={22} height={15} rx={7.5} fill={colors.onPrimary} />
      <Rect x={23} y={41} width={22} height={15} rx={7.5} fill={colors.onPrimary} />
      <Rect x={23} y={60} width={52} height={15} rx={7.5} fill={colors.onPrimary} />
      <Circle cx={62} cy={42} r={8} fill={colors.accent} />
      <Circle cx={72} cy={27} r={4} fill={colors.accent} />
    </Svg>
  );
}
