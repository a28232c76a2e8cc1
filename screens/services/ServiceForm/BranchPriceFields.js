import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Column from "../../../components/Column.js";
import Field from "../../../components/Field.js";
import FormField from "../../../components/FormField.js";
import ListCard from "../../../components/ListCard.js";
import RupiahField from "../../../components/RupiahField.js";
import SectionHeader from "../../../components/SectionHeader.js";
import SwitchField from "../../../components/SwitchField.js";
import TextButton from "../../../components/TextButton.js";
import TileGrid from "../../../components/TileGrid.js";
import { rupiahSchema } from "../../../domain/fieldSchemas.js";
import { formatInteger } from "../../../domain/money.js";
import { useSession } from "../../../hooks/useSession.js";
import { spacing } from "../../../theme/index.js";
import { toggleItem } from "../../../utils/toggleItem.js";

function BranchPriceField({ form, index, speed, branch }) {
  const { t } = useTranslation();
  const basePrice = useWatch({ control: form.control, name: `speeds.${index}.priceIdr` });
  const speedName = t(`services.speeds.${speed}`);

  return (
    <FormField
      form={form}
      name={`speeds.${index}.branchPricesIdr.${branch.id}`}
      as={RupiahField}
      label={speedName}
      aria-label={t("services.branchPrice", { speed: speedName, branch: branch.name })}
      placeholder={formatInteger(rupiahSchema.safeParse(basePrice).data ?? 0)}
      style={styles.price}
    />
  );
}

/** Whether each branch offers the service, and its own price for each of `speedFields`. */
export default function BranchPriceFields({ form, speedFields }) {
  const { t } = useTranslation();
  const { branches } = useSession();
  const { field: excludedIds } = useController({
    control: form.control,
    name: "excludedBranchIds",
  });
  const [expandedIds, setExpandedIds] = useState([]);

  function hasSavedPrice(branchId) {
    return speedFields.some(({ branchPricesIdr }) => (branchPricesIdr[branchId] ?? "") !== "");
  }

  function renderPrices(branch) {
    if (!expandedIds.includes(branch.id) && !hasSavedPrice(branch.id)) {
      return (
        <TextButton
          label={t("services.setBranchPrice", { branch: branch.name })}
          onPress={() => setExpandedIds([...expandedIds, branch.id])}
          style={styles.expand}
        />
      );
    }
    return (
      <Field hint={t("services.branchPriceHint")} style={styles.prices}>
        <TileGrid columnCount={2}>
          {speedFields.map(({ id, speed }, index) => (
            <BranchPriceField key={id} form={form} index={index} speed={speed} branch={branch} />
          ))}
        </TileGrid>
      </Field>
    );
  }

  return (
    <>
      <SectionHeader title={t("services.branches")} />
      <ListCard>
        {branches.map((branch) => {
          const isOffered = !excludedIds.value.includes(branch.id);
          return (
            <Column key={branch.id}>
              <SwitchField
                label={t("services.offeredAt", { branch: branch.name })}
                value={isOffered}
                onChange={() => excludedIds.onChange(toggleItem(excludedIds.value, branch.id))}
              />
              {isOffered && renderPrices(branch)}
            </Column>
          );
        })}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  expand: { alignSelf: "flex-start", marginTop: -spacing.gutter },
  prices: { paddingBottom: spacing.md },
  price: { flex: 1 },
});
