import { StyleSheet } from "react-native";
import Column from "../../components/Column.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";

export default function HeroFigure({ label, value = "–", children }) {
  return (
    <Column>
      <Text variant="caption" tone="inverse">
        {label}
      </Text>
      <Row wrap justify="space-between" style={styles.row}>
        <Text variant="display" tone="inverse" maxFontSizeMultiplier={1.2}>
          {value}
        </Text>
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
});
