import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../../components/Card.js";
import Field from "../../../components/Field.js";
import IconButton from "../../../components/IconButton.js";
import Row from "../../../components/Row.js";
import SegmentedControl from "../../../components/SegmentedControl.js";
import Text from "../../../components/Text.js";
import { formatRupiah } from "../../../domain/money.js";
import { stepQuantityText } from "../../../domain/orders/lineDraft.js";
import { formatQuantity, UNIT_SYMBOLS } from "../../../domain/quantity.js";
import { formatLinePrice } from "../../../utils/orderDisplay.js";
import { useCoveredLine } from "../../prepaid/order/useCoveredLine.js";
import { formatSpeed, formatUnitPrice } from "../../services/serviceDisplay.js";
import QuantityInput from "./QuantityInput.js";

/**
 * `speeds` are the services that the line can switch between, and `getTerms(service)` returns the
 * terms of one. `accessory` is shown beside the quantity, and `children` below it.
 */
export default function LineCard({
  control,
  index,
  speeds,
  getTerms,
  autoFocus,
  accessory,
  onRemove,
  children,
}) {
  const { t } = useTranslation();
  const quantity = useController({ control, name: `lines.${index}.quantityText` });
  const { field: termsField } = useController({ control, name: `lines.${index}.terms` });
  const draft = { terms: termsField.value, quantityText: quantity.field.value };
  const { serviceId, name, unit, unitPriceIdr } = draft.terms;
  const { error } = quantity.fieldState;
  const line = useCoveredLine(control, draft);
  const minimumHint =
    line?.qty > line?.measuredQty &&
    t("orders.lines.minimumBilled", { quantity: formatQuantity(line.qty, unit) });
  const packageHint = line?.packageUses.length > 0 && formatLinePrice(t, line);
  const speedOptions = speeds.map((service) => ({
    value: service.id,
    label:
      service.id === serviceId ? formatSpeed(t, service) : t(`services.speeds.${service.speed}`),
  }));

  function selectSpeed(newServiceId) {
    termsField.onChange(getTerms(speeds.find(({ id }) => id === newServiceId)));
  }

  function renderStepButton(direction, icon, label) {
    const nextText = stepQuantityText(draft, direction);
    return (
      <IconButton
        icon={icon}
        label={label}
        disabled={nextText === null}
        onPress={() => quantity.field.onChange(nextText)}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <Text variant="bodyStrong" style={styles.name}>
          {name}
        </Text>
        <Text variant="bodyStrong" tone={line ? "default" : "secondary"}>
          {line ? formatRupiah(line.subtotalIdr) : formatUnitPrice(unitPriceIdr, unit)}
        </Text>
      </Row>
      {speeds.length > 1 && (
        <SegmentedControl options={speedOptions} value={serviceId} onChange={selectSpeed} />
      )}
      <Field hint={minimumHint || packageHint} error={error && { code: error.message }}>
        <Row>
          {unit !== "kg" && renderStepButton(-1, "remove", t("orders.lines.decrease", { name }))}
          <QuantityInput
            controller={quantity}
            aria-label={t("orders.lines.quantity", { name })}
            unitLabel={UNIT_SYMBOLS[unit]}
            keyboardType={unit === "pcs" ? "number-pad" : "decimal-pad"}
            autoFocus={autoFocus}
          />
          {unit !== "kg" && renderStepButton(1, "add", t("orders.lines.increase", { name }))}
          {accessory}
          <IconButton
            icon="trash-outline"
            label={t("orders.lines.remove", { name })}
            onPress={onRemove}
          />
        </Row>
      </Field>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Keeps a scrolling row of chips inside the border.
  card: { overflow: "hidden" },
  name: { flex: 1 },
});
