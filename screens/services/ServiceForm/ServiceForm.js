import { useNavigation } from "@react-navigation/native";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Column from "../../../components/Column.js";
import FormField from "../../../components/FormField.js";
import FormScreen from "../../../components/FormScreen.js";
import ListCard from "../../../components/ListCard.js";
import Row from "../../../components/Row.js";
import SegmentedControl from "../../../components/SegmentedControl.js";
import SwitchField from "../../../components/SwitchField.js";
import Text from "../../../components/Text.js";
import { saveServiceGroup } from "../../../data/services/services.js";
import { SERVICE_UNITS, UNIT_SYMBOLS } from "../../../domain/quantity.js";
import { SERVICE_CATEGORIES, serviceGroupSchema } from "../../../domain/services/service.js";
import { getGroupTerms } from "../../../domain/services/serviceGroups.js";
import { useDocumentId } from "../../../hooks/useDocumentId.js";
import { useExpectedRecord } from "../../../hooks/useExpectedRecord.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import { useSession } from "../../../hooks/useSession.js";
import { spacing } from "../../../theme/index.js";
import BranchPriceFields from "./BranchPriceFields.js";
import { BLANK_TERMS, toFormValues } from "./formValues.js";
import IllustrationField from "./IllustrationField.js";
import ServiceFormMenu from "./ServiceFormMenu.js";
import SpeedFields from "./SpeedFields.js";
import { useSuggestedTerms } from "./useSuggestedTerms.js";

/** Edits or restores `group`. Without it, adds a service, which starts as a copy of any `template`. */
export default function ServiceForm({ group, template }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { branches } = useSession();
  const newGroupId = useDocumentId();
  const savedTerms = group && getGroupTerms(group);
  const copiedTerms = template && {
    ...getGroupTerms(template),
    name: t("services.copyName", { name: template.name }),
  };
  const form = useSchemaForm(
    serviceGroupSchema,
    toFormValues(savedTerms ?? copiedTerms ?? BLANK_TERMS, branches),
  );
  const unitSymbol = UNIT_SYMBOLS[useWatch({ control: form.control, name: "unit" })];
  const speedArray = useFieldArray({ control: form.control, name: "speeds" });
  const { expectedRecord, showStoredRecord } = useExpectedRecord(savedTerms, form, (terms) =>
    toFormValues(terms, branches),
  );
  const mutation = useMutation(saveServiceGroup, {
    successMessage: t("services.saved"),
    onSuccess: () => navigation.goBack(),
    onError: showStoredRecord,
  });
  useSuggestedTerms(form, { isEnabled: !group });

  function listOptions(values, keyPrefix) {
    return values.map((value) => ({ value, label: t(`${keyPrefix}.${value}`) }));
  }

  return (
    <FormScreen
      title={group ? t("services.edit") : t("services.add")}
      headerActions={group && !group.archived && <ServiceFormMenu group={group} />}
      form={form}
      mutation={mutation}
      submitLabel={group?.archived ? t("services.restore") : t("services.save")}
      onSubmit={(terms) =>
        mutation.run({ groupId: group?.id ?? newGroupId, expectedTerms: expectedRecord, ...terms })
      }
    >
      <Row align="flex-start" gap={spacing.md}>
        <FormField form={form} name="illustration" as={IllustrationField} />
        <Column fill>
          <FormField
            form={form}
            name="name"
            label={t("services.name")}
            placeholder={t("services.namePlaceholder")}
            autoCapitalize="sentences"
          />
        </Column>
      </Row>
      <FormField
        form={form}
        name="unit"
        as={SegmentedControl}
        label={t("services.unit")}
        options={listOptions(SERVICE_UNITS, "services.units")}
      />
      <SpeedFields form={form} speedArray={speedArray} unitSymbol={unitSymbol} />
      {group && (
        <Text variant="caption" tone="secondary">
          {t("services.priceHint")}
        </Text>
      )}
      <FormField
        form={form}
        name="minimumQty"
        label={t("services.minimumQty")}
        hint={t("services.minimumQtyHint")}
        placeholder="0"
        suffix={unitSymbol}
        keyboardType="decimal-pad"
      />
      <FormField
        form={form}
        name="category"
        as={SegmentedControl}
        label={t("services.category")}
        options={listOptions(SERVICE_CATEGORIES, "services.categories")}
      />
      <ListCard>
        <FormField
          form={form}
          name="requiresWashing"
          as={SwitchField}
          label={t("services.requiresWashing")}
          hint={t("services.requiresWashingHint")}
        />
        <FormField
          form={form}
          name="requiresIroning"
          as={SwitchField}
          label={t("services.requiresIroning")}
          hint={t("services.requiresIroningHint")}
        />
      </ListCard>
      {branches.length > 1 && <BranchPriceFields form={form} speedFields={speedArray.fields} />}
    </FormScreen>
  );
}
