import { StyleSheet, useWindowDimensions } from "react-native";
import Column from "../../../components/Column.js";
import Row from "../../../components/Row.js";
import SelectableTile from "../../../components/SelectableTile.js";
import Text from "../../../components/Text.js";
import { splitIntoChunks } from "../../../domain/collections.js";
import { spacing, typography } from "../../../theme/index.js";
import { formatUnitPrice } from "../../services/serviceDisplay.js";

export default function ServiceTiles({ services, selectedIds, onSelect }) {
  // With enlarged text, a price no longer fits a third of the width.
  const columnCount = useWindowDimensions().fontScale > 1 ? 2 : 3;

  return (
    <Column gap={spacing.sm}>
      {splitIntoChunks(services, columnCount).map((rowServices) => (
        <Row key={rowServices[0].id} align="stretch">
          {rowServices.map((service) => (
            <SelectableTile
              key={service.id}
              label={service.name}
              aria-valuetext={formatUnitPrice(service.priceIdr, service.unit)}
              isSelected={selectedIds.includes(service.id)}
              onPress={() => onSelect(service)}
            >
              <Text variant="label" numberOfLines={2}>
                {service.name}
              </Text>
              <Text
                variant="caption"
                tone="secondary"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.price}
              >
                {formatUnitPrice(service.priceIdr, service.unit)}
              </Text>
            </SelectableTile>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  price: { fontSize: typography.micro.fontSize },
});
