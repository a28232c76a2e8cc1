import { Children } from "react";
import { StyleSheet } from "react-native";
import { splitIntoChunks } from "../domain/collections.js";
import { useHasLargeText } from "../hooks/useHasLargeText.js";
import { spacing } from "../theme/index.js";
import Column from "./Column.js";
import Row from "./Row.js";

/** Lays out `children` in `columnCount` equal columns, or in `largeTextColumnCount` for large text. */
export default function TileGrid({ columnCount, largeTextColumnCount = columnCount, children }) {
  const count = useHasLargeText() ? largeTextColumnCount : columnCount;

  return (
    <Column gap={spacing.sm}>
      {splitIntoChunks(Children.toArray(children), count).map((tiles) => (
        <Row key={tiles[0].key} align="stretch">
          {Array.from({ length: count }, (_, index) => (
            <Row key={index} align="stretch" gap={0} style={styles.cell}>
              {tiles[index]}
            </Row>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
});
