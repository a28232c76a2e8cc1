import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import Avatar from "../../../components/Avatar.js";
import Column from "../../../components/Column.js";
import SelectableTile from "../../../components/SelectableTile.js";
import Text from "../../../components/Text.js";
import { getShortName } from "../../../domain/staff/staff.js";
import { radii, spacing } from "../../../theme/index.js";

const COLUMN_COUNT = 4;
// A partly visible tile shows that the row scrolls.
const SCROLLING_COLUMN_COUNT = 4.25;

export default function StaffTiles({ staffList, selectedId, disabled, onSelect }) {
  const { t } = useTranslation();
  const rowWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const columnCount = staffList.length > COLUMN_COUNT ? SCROLLING_COLUMN_COUNT : COLUMN_COUNT;
  const minWidth = (rowWidth + spacing.sm) / columnCount - spacing.sm;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {staffList.map((staff) => (
        <SelectableTile
          key={staff.id}
          label={staff.name}
          isSelected={staff.id === selectedId}
          disabled={disabled}
          onPress={() => onSelect(staff.id)}
          style={[styles.tile, { minWidth }]}
        >
          <Avatar name={staff.name} size={44} />
          <Column align="center">
            <Text variant="label" align="center" numberOfLines={2}>
              {getShortName(staff, staffList)}
            </Text>
            <Text variant="caption" tone="secondary">
              {t(`roles.${staff.role}`)}
            </Text>
          </Column>
        </SelectableTile>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  tile: {
    flex: undefined,
    maxWidth: 128,
    alignItems: "center",
    justifyContent: "flex-start",
    gap: spacing.xs,
    borderRadius: radii.card,
  },
});
