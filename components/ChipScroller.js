import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "../theme/index.js";

// Leaves the start of the next chip visible.
const SELECTED_CHIP_INSET = 48;

/** A horizontal row of `chips` that keeps the one with `selectedKey` in view. */
export default function ChipScroller({ chips, selectedKey }) {
  const scrollRef = useRef(null);
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [endOffsetsByKey, setEndOffsetsByKey] = useState({});
  const selectedEndOffset = endOffsetsByKey[selectedKey] ?? 0;
  const scrollOffset = Math.max(selectedEndOffset + SELECTED_CHIP_INSET - viewportWidth, 0);

  useEffect(() => {
    scrollRef.current.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  function storeOffset(key, { x, width }) {
    setEndOffsetsByKey((offsets) => ({ ...offsets, [key]: x + width }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {chips.map((chip) => (
        <View key={chip.key} onLayout={(event) => storeOffset(chip.key, event.nativeEvent.layout)}>
          {chip}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
