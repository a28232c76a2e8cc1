import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import AmountInput from "../../components/AmountInput.js";
import ChipGroup from "../../components/ChipGroup.js";
import FormField from "../../components/FormField.js";
import FormScreen from "../../components/FormScreen.js";
import ListCard from "../../components/ListCard.js";
import Row from "../../components/Row.js";
import SwitchField from "../../components/SwitchField.js";
import { saveServiceGroup } from "../../data/services/services.js";
import { formatDecimal, SERVICE_UNITS, UNIT_SYMBOLS } from "../../domain/quantity.js";
import { serviceGroupSchema } from "../../domain/services/service.js";
import { useDocumentId } from "../../hooks/useDocumentId.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { spacing } from "../../theme/index.js";

const BLANK_SERVICE = {
  name: "",
  unit: "kg",
  category: "weight",
  illustration: "basket",
  minimumQty: 0,
  requiresWashing: true,
  requiresIroning: true,
  services: [{ speed: "regular", priceIdr: "", turnaroundHours: 48 }],
};

function toFormValues({ minimumQty, services, ...terms }) {
  return {
    ...terms,
    speeds: services,
    minimumQty: minimumQty > 0 ? formatDecimal(minimumQty) : "",
  };
}

export default function ServiceForm({ title, service }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newServiceId = useDocumentId();
  const form = useSchemaForm(serviceGroupSchema, toFormValues(service ?? BLANK_SERVICE));
  const unitSymbol = UNIT_SYMBOLS[useWatch({ control: form.control, name: "unit" })];
  const mutation = useMutation(saveServiceGroup, {
    successMessage: t("services.saved"),
    onSuccess: () => navigation.goBack(),
  });
  const unitOptions = SERVICE_UNITS.map((unit) => ({
    value: unit,
    label: t(`services.units.${unit}`),
  }));

  return (
    <FormScreen
      title={title}
      form={form}
      mutation={mutation}
      submitLabel={t("services.save")}
      onSubmit={(terms) => mutation.run({ groupId: service?.id ?? newServiceId, ...terms })}
    >
      <FormField form={form} name="name" label={t("services.name")} autoCapitalize="sentences" />
      <FormField
        form={form}
        name="unit"
        as={ChipGroup}
        layout="fill"
        label={t("services.unit")}
        options={unitOptions}
      />
      <FormField
        form={form}
        name="speeds.0.priceIdr"
        as={AmountInput}
        label={t("services.price", { unit: unitSymbol })}
        hint={service && t("services.priceHint")}
      />
      <Row align="flex-start" gap={spacing.md}>
        <FormField
          form={form}
          name="minimumQty"
          label={t("services.minimumQty")}
          placeholder="0"
          suffix={unitSymbol}
          keyboardType="decimal-pad"
          style={styles.half}
        />
        <FormField
          form={form}
          name="speeds.0.turnaroundHours"
          label={t("services.turnaround")}
          suffix={t("services.hourUnit")}
          keyboardType="number-pad"
          style={styles.half}
        />
      </Row>
      <ListCard>
        <FormField
          form={form}
          name="requiresIroning"
          as={SwitchField}
          label={t("services.requiresIroning")}
          hint={t("services.requiresIroningHint")}
        />
      </ListCard>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
