import { useEffect, useRef } from "react";
import { Keyboard, ScrollView, StyleSheet, TextInput } from "react-native";
import { spacing } from "../theme/index.js";

// Leaves room for the field's hint or error.
const INPUT_MARGIN = 40;

/** A sheet's body. Calls `onOverflowChange(isOverflowing)` when it or its content is resized. */
export default function SheetScrollView({ contentStyle, onOverflowChange, children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const viewportHeightRef = useRef(Infinity);
  const contentHeightRef = useRef(0);

  function storeHeight(heightRef, height) {
    heightRef.current = height;
    // Layout rounds each height to a physical pixel.
    onOverflowChange(contentHeightRef.current - viewportHeightRef.current > 1);
  }

  // The keyboard shrinks the body, after which iOS does not scroll to the focused input.
  useEffect(() => {
    function scrollToInput(x, y, width, height) {
      const offset = y + height + INPUT_MARGIN - viewportHeightRef.current;
      scrollRef.current?.scrollTo({ y: Math.max(Math.min(offset, y), 0) });
    }
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input && contentRef.current.contains(input)) {
        input.measureLayout(contentRef.current, scrollToInput);
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => storeHeight(viewportHeightRef, nativeEvent.layout.height)}
      onContentSizeChange={(width, height) => storeHeight(contentHeightRef, height)}
      style={styles.scroll}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
