import { View } from "react-native";

/** With `fill`, takes the free space of its parent. */
export default function Column({ gap = 0, align, fill, style, ...props }) {
  return <View style={[{ gap, alignItems: align }, fill && { flex: 1 }, style]} {...props} />;
}
