import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FormField from "../../../components/FormField.js";
import SegmentedControl from "../../../components/SegmentedControl.js";
import { rupiahSchema } from "../../../domain/fieldSchemas.js";
import { balanceQuantitySchema } from "../../../domain/prepaid/catalogPackage.js";
import { calculateRemainingValue } from "../../../domain/prepaid/customerPackage.js";
import { SERVICE_UNITS, UNIT_SYMBOLS } from "../../../domain/quantity.js";
import ServiceChips from "./ServiceChips.js";

const UNIT_OPTIONS = SERVICE_UNITS.map((value) => ({ value, label: UNIT_SYMBOLS[value] }));

/** Returns null until both texts are valid. */
function calculateUnitPrice(priceText, qtyText) {
  const priceIdr = rupiahSchema.safeParse(priceText).data;
  const qty = balanceQuantitySchema.safeParse(qtyText).data;
  return priceIdr && qty ? calculateRemainingValue({ priceIdr, qty, remainingQty: 1 }) : null;
}

export default function QuantityFields({ form, services }) {
  const { t } = useTranslation();
  const [unit, priceText, qtyText] = useWatch({
    control: form.control,
    name: ["unit", "priceIdr", "qty"],
  });
  const symbol = UNIT_SYMBOLS[unit];
  const unitPriceIdr = calculateUnitPrice(priceText, qtyText);

  function changeUnit(nextUnit) {
    if (nextUnit === unit) return;
    form.setValue("unit", nextUnit, { shouldDirty: true });
    form.setValue("serviceIds", []);
  }

  return (
    <>
      <SegmentedControl
        label={t("packages.unit")}
        options={UNIT_OPTIONS}
        value={unit}
        onChange={changeUnit}
      />
      <FormField
        form={form}
        name="qty"
        label={t("packages.qty")}
        hint={unitPriceIdr && t("packages.unitPrice", { unitPriceIdr, symbol })}
        keyboardType="decimal-pad"
        suffix={symbol}
      />
      <FormField
        form={form}
        name="validDayCount"
        label={t("packages.validity")}
        hint={t("packages.validityHint")}
        keyboardType="number-pad"
        suffix={t("packages.days")}
      />
      <FormField
        form={form}
        name="serviceIds"
        as={ServiceChips}
        services={services.filter((service) => service.unit === unit)}
      />
    </>
  );
}
