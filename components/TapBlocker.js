import { StyleSheet, View } from "react-native";
import { useTapBlockStore } from "../hooks/useDoubleTapGuard.js";

/** Covers its window after `blockTaps`. A Modal is a separate window, so ModalLayer has its own. */
export default function TapBlocker() {
  const isBlocking = useTapBlockStore((state) => state.isBlocking);
  if (!isBlocking) return null;

  return <View testID="tapBlocker" collapsable={false} style={StyleSheet.absoluteFill} />;
}
