import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Column from "../../components/Column.js";
import Illustration from "../../components/Illustration.js";
import ListRow from "../../components/ListRow.js";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { formatRupiah } from "../../domain/money.js";
import { formatQuantity, UNIT_SYMBOLS } from "../../domain/quantity.js";
import { useSession } from "../../hooks/useSession.js";
import { colors, radii, spacing, typography } from "../../theme/index.js";
import { formatSpeed, formatTurnaround } from "./serviceDisplay.js";

function SpeedPrice({ service }) {
  const { t } = useTranslation();

  return (
    <Column accessible style={styles.speed}>
      <Text variant="caption" tone="secondary" style={styles.speedLabel}>
        {formatSpeed(t, service)}
      </Text>
      <Text variant="bodyStrong">{formatRupiah(service.priceIdr)}</Text>
    </Column>
  );
}

/** Renders nothing for a group with several speeds, whose prices are below its row. */
function UnitPrice({ group: { priceIdr, unit, services } }) {
  const { t } = useTranslation();
  if (services.length > 1) return null;

  return (
    <Column align="flex-end">
      <Text variant="bodyStrong">{formatRupiah(priceIdr)}</Text>
      <Text variant="caption" tone="secondary">
        {t("services.perUnit", { unit: UNIT_SYMBOLS[unit] })}
      </Text>
    </Column>
  );
}

/** Names those of the selected branches that have their own price for `group`, or do not offer it. */
function useBranchNotes({ services, excludedBranchIds }) {
  const { t } = useTranslation();
  const { branches, selectedBranchId } = useSession();
  const joinNames = (isIncluded) =>
    branches
      .filter(({ id }) => id === (selectedBranchId ?? id) && isIncluded(id))
      .map(({ name }) => name)
      .join(", ");
  const excludedNames = joinNames((id) => excludedBranchIds.includes(id));
  const pricedNames = joinNames(
    (id) =>
      !excludedBranchIds.includes(id) &&
      services.some(({ branchPricesIdr }) => id in branchPricesIdr),
  );

  return [
    pricedNames && t("services.branchPriceNote", { names: pricedNames }),
    excludedNames && t("services.notOfferedNote", { names: excludedNames }),
  ];
}

/** Other props go to ListRow. */
export default function ServiceGroupRow({ group, ...rowProps }) {
  const { t } = useTranslation();
  const { name, illustration, unit, minimumQty, turnaroundHours, services } = group;
  const hasSpeeds = services.length > 1;
  const unitText = t("services.perUnit", { unit: UNIT_SYMBOLS[unit] });
  const terms = [
    hasSpeeds ? unitText : formatTurnaround(t, turnaroundHours),
    minimumQty > 0 && t("services.minimum", { quantity: formatQuantity(minimumQty, unit) }),
    !group.requiresWashing && t("services.noWashing"),
    ...useBranchNotes(group),
  ];

  return (
    <>
      <ListRow
        leading={<Illustration name={illustration} />}
        title={name}
        subtitle={terms.filter(Boolean).join(" · ")}
        trailing={<UnitPrice group={group} />}
        {...rowProps}
      />
      {hasSpeeds && (
        <Touchable
          accessible={false}
          role="none"
          disabled={!rowProps.onPress}
          onPress={() => rowProps.onPress()}
          style={styles.speeds}
        >
          {services.map((service) => (
            <SpeedPrice key={service.speed} service={service} />
          ))}
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  speeds: { flexDirection: "row", flexWrap: "wrap", gap: 6, paddingBottom: spacing.md },
  speed: {
    minWidth: "31.5%",
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    backgroundColor: colors.page,
    borderRadius: radii.tile,
  },
  speedLabel: { fontSize: typography.micro.fontSize, letterSpacing: -0.1 },
});
