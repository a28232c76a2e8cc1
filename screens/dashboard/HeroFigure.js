import { StyleSheet } from "react-native";
import Column from "../../components/Column.js";
import HeroSkeleton from "../../components/HeroSkeleton.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";

/** `value` is undefined while it loads. `children` sit beside the figure, or below it when they do not fit. */
export default function HeroFigure({ label, value, caption, children }) {
  return (
    <Column gap={2}>
      <Row wrap align="flex-end">
        <Column style={styles.figure}>
          <Text variant="caption" tone="inverse">
            {label}
          </Text>
          {value === undefined ? (
            <HeroSkeleton />
          ) : (
            <Text variant="display" tone="inverse" maxFontSizeMultiplier={1.05}>
              {value}
            </Text>
          )}
        </Column>
        {children}
      </Row>
      {caption && (
        <Text variant="caption" tone="inverse">
          {caption}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: "100%" },
});
