import { useEffect, useRef } from "react";
import { Keyboard, ScrollView, StyleSheet, TextInput } from "react-native";
import { spacing } from "../theme/index.js";

// Leaves room for the field's hint or error.
const INPUT_MARGIN = 40;

/** A sheet's body. The keyboard shrinks it, after which iOS does not scroll to the focused input. */
export default function SheetScrollView({ children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const viewportHeightRef = useRef(0);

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
      onLayout={({ nativeEvent }) => (viewportHeightRef.current = nativeEvent.layout.height)}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
