import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "../theme/index.js";

// Leaves the previous chip visible.
const SELECTED_CHIP_INSET = 130;

/** A horizontal row of `chips` that keeps the one with `selectedKey` in view. */
export default function ChipScroller({ chips, selectedKey }) {
  const scrollRef = useRef(null);
  const [offsetsByKey, setOffsetsByKey] = useState({});
  const selectedOffset = offsetsByKey[selectedKey] ?? 0;

  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(selectedOffset - SELECTED_CHIP_INSET, 0) });
  }, [selectedOffset]);

  function storeOffset(key, { x }) {
    setOffsetsByKey((offsets) => ({ ...offsets, [key]: x }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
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
