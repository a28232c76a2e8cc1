import { View } from "react-native";
import { spacing } from "../theme/index.js";

export default function Row({
  gap = spacing.sm,
  align = "center",
  justify,
  wrap,
  style,
  ...props
}) {
  const layout = {
    flexDirection: "row",
    flexWrap: wrap ? "wrap" : "nowrap",
    alignItems: align,
    justifyContent: justify,
    gap,
  };
  return <View style={[layout, style]} {...props} />;
}
