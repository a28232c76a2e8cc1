import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Banner from "../../components/Banner.js";
import ChipGroup from "../../components/ChipGroup.js";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import Row from "../../components/Row.js";
import { saveStockItem } from "../../data/equipment/stock.js";
import { isUnitLocked, stockItemSchema } from "../../domain/equipment/stock.js";
import { formatStockDecimal } from "../../domain/equipment/stockQuantity.js";
import { useDocumentId } from "../../hooks/useDocumentId.js";
import { useExpectedRecord } from "../../hooks/useExpectedRecord.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useSession } from "../../hooks/useSession.js";
import { spacing } from "../../theme/index.js";
import BranchField from "./BranchField.js";

const SUGGESTED_UNITS = ["liter", "kg", "pcs", "pak", "tabung"];
const UNIT_OPTIONS = SUGGESTED_UNITS.map((unit) => ({ value: unit, label: unit }));

function toFormValues({ branchId, name, unit, lowAt }) {
  return { branchId, name, unit, qty: "", lowAt: formatStockDecimal(lowAt) };
}

/** `receivedName` starts an item for goods that are received next, so it has no opening stock. */
export default function StockItemFormSheet({ item, receivedName = "", onSaved, onClose }) {
  const { t } = useTranslation();
  const { activeBranch } = useSession();
  const newItemId = useDocumentId();
  const id = item?.id ?? newItemId;
  const blankValues = {
    branchId: activeBranch.id,
    name: receivedName,
    unit: SUGGESTED_UNITS[0],
    qty: "",
    lowAt: "",
  };
  const form = useSchemaForm(stockItemSchema, item ? toFormValues(item) : blankValues);
  const { expectedRecord, showStoredRecord } = useExpectedRecord(item, form, toFormValues);
  const mutation = useMutation(saveStockItem, {
    successMessage: t("stock.saved"),
    onError: showStoredRecord,
    onSuccess() {
      onClose();
      onSaved?.(id);
    },
  });
  const unit = useWatch({ control: form.control, name: "unit" });
  const quantityProps = {
    form,
    placeholder: "0",
    suffix: unit,
    keyboardType: "decimal-pad",
    style: styles.field,
  };

  return (
    <FormSheet
      title={item ? t("stock.edit") : t("stock.add")}
      form={form}
      mutation={mutation}
      submitLabel={t("stock.save")}
      onSubmit={(values) => mutation.run({ itemId: id, expectedRecord, ...values })}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="name"
        label={t("stock.name")}
        placeholder={t("stock.namePlaceholder")}
      />
      {item && isUnitLocked(item) ? (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          message={t("errors.stock/unit-locked", { unit: item.unit })}
        />
      ) : (
        <>
          <FormField form={form} name="unit" label={t("stock.unit")} autoCapitalize="none" />
          <FormField
            form={form}
            name="unit"
            as={ChipGroup}
            layout="fill"
            options={UNIT_OPTIONS}
            error={null}
          />
        </>
      )}
      <Row align="flex-start" gap={spacing.md}>
        {!item && !receivedName && (
          <FormField name="qty" label={t("stock.openingQty")} {...quantityProps} />
        )}
        <FormField name="lowAt" label={t("stock.lowAt")} {...quantityProps} />
      </Row>
      {!item && <BranchField form={form} />}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
