import { StyleSheet } from "react-native";
import Column from "../../components/Column.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";

/** `children` sit beside the figure, or below it when they do not fit. */
export default function HeroFigure({ label, value = "–", caption, children }) {
  return (
    <Row wrap align="flex-end" justify="space-between">
      <Column style={styles.figure}>
        <Text variant="caption" tone="inverse">
          {label}
        </Text>
        <Text variant="display" tone="inverse" maxFontSizeMultiplier={1.2}>
          {value}
        </Text>
        {caption && (
          <Text variant="caption" tone="inverse">
            {caption}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: "100%" },
});
