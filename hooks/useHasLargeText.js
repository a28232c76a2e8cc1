import { useWindowDimensions } from "react-native";

export function useHasLargeText() {
  return useWindowDimensions().fontScale > 1.1;
}
