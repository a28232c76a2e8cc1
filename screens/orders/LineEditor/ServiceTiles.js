import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Icon from "../../../components/Icon.js";
import Illustration from "../../../components/Illustration.js";
import SelectableTile from "../../../components/SelectableTile.js";
import Text from "../../../components/Text.js";
import TileGrid from "../../../components/TileGrid.js";
import { sumBy } from "../../../domain/collections.js";
import { formatInteger } from "../../../domain/money.js";
import { UNIT_SYMBOLS } from "../../../domain/quantity.js";
import { listTileGroups } from "../../../domain/services/serviceGroups.js";
import { useStableCallback } from "../../../hooks/useStableCallback.js";
import { typography } from "../../../theme/index.js";
import { formatUnitPrice } from "../../services/serviceDisplay.js";

const ILLUSTRATION_SIZE = 40;

function Tile({ title, caption, children, ...tileProps }) {
  return (
    <SelectableTile style={styles.tile} {...tileProps}>
      <View style={styles.illustration}>{children}</View>
      <Text variant="captionStrong" align="center" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <Text
        variant="caption"
        tone="secondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.caption}
      >
        {caption}
      </Text>
    </SelectableTile>
  );
}

function formatTilePrice({ priceIdr, unit }) {
  return formatInteger(priceIdr) + (unit === "pcs" ? "" : `/${UNIT_SYMBOLS[unit]}`);
}

const GroupTile = memo(function GroupTile({ group, isSelected, onSelect }) {
  return (
    <Tile
      label={group.name}
      aria-valuetext={formatUnitPrice(group.priceIdr, group.unit)}
      title={group.name}
      caption={formatTilePrice(group)}
      isSelected={isSelected}
      onPress={() => onSelect(group)}
    >
      <Illustration name={group.illustration} size={ILLUSTRATION_SIZE} />
    </Tile>
  );
});

/** The favourites among `groups`, and a tile that opens the rest. */
export default function ServiceTiles({ groups, isSelected, onSelect, onShowAll }) {
  const { t } = useTranslation();
  const selectGroup = useStableCallback(onSelect);
  const tileGroups = listTileGroups(groups);

  return (
    <TileGrid columnCount={4} largeTextColumnCount={3}>
      {tileGroups.map((group) => (
        <GroupTile
          key={group.id}
          group={group}
          isSelected={isSelected(group)}
          onSelect={selectGroup}
        />
      ))}
      {tileGroups.length < groups.length && (
        <Tile
          label={t("orders.lines.allTitle")}
          title={t("common.all")}
          caption={t("services.count", { count: sumBy(groups, (group) => group.services.length) })}
          onPress={onShowAll}
        >
          <Icon name="grid-outline" size={26} tone="primary" />
        </Tile>
      )}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "flex-start",
    paddingHorizontal: 1,
    paddingTop: 6,
    paddingBottom: 4,
  },
  illustration: { height: ILLUSTRATION_SIZE, justifyContent: "center" },
  title: { letterSpacing: -0.2 },
  caption: { fontSize: typography.micro.fontSize },
});
