import { useEffect, useState } from "react";
import { Animated, PanResponder } from "react-native";
import { useStableCallback } from "./useStableCallback.js";

const ENTRY_OFFSET = 120;
const SLIDE_DURATION_MS = 160;
const DISMISS_DISTANCE = 80;
// A release counts as the position that the sheet would reach in this time, so a flick dismisses.
const PROJECTION_MS = 100;

function slideOpen(translateY) {
  Animated.timing(translateY, {
    toValue: 0,
    duration: SLIDE_DURATION_MS,
    useNativeDriver: true,
  }).start();
}

/**
 * Returns a sheet's `translateY`, and the `dragHandlers` of its handle. A drag down calls
 * `onDismiss`, and the sheet slides back if that leaves it mounted.
 */
export function useSheetMotion(onDismiss) {
  const dismissSheet = useStableCallback(onDismiss);
  const [translateY] = useState(() => new Animated.Value(ENTRY_OFFSET));
  const [{ panHandlers }] = useState(() =>
    PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_, { dy }) => translateY.setValue(Math.max(dy, 0)),
      onPanResponderRelease(_, { dy, vy }) {
        if (dy + vy * PROJECTION_MS > DISMISS_DISTANCE) dismissSheet();
        slideOpen(translateY);
      },
      onPanResponderTerminate: () => slideOpen(translateY),
    }),
  );

  useEffect(() => slideOpen(translateY), [translateY]);

  return { translateY, dragHandlers: panHandlers };
}
