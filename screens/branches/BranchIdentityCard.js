import { useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Banner from "../../components/Banner.js";
import Card from "../../components/Card.js";
import ChipGroup from "../../components/ChipGroup.js";
import FormField from "../../components/FormField.js";
import Text from "../../components/Text.js";
import { suggestCodePrefix } from "../../domain/branch.js";
import { TIME_ZONES } from "../../domain/businessDate.js";
import { formatOrderCode } from "../../domain/orderCode.js";
import { normalizeCode } from "../../domain/text.js";
import { spacing } from "../../theme/index.js";

const TIME_ZONE_OPTIONS = TIME_ZONES.map((timeZone) => ({ value: timeZone, label: timeZone }));

/** Keeps the field `fieldName` equal to `suggestion` until the user types another value. */
function useSuggestedValue(form, fieldName, suggestion) {
  const previousSuggestionRef = useRef("");

  useEffect(() => {
    if (form.getValues(fieldName) === previousSuggestionRef.current) {
      form.setValue(fieldName, suggestion, {
        shouldValidate: form.getFieldState(fieldName).invalid,
      });
    }
    previousSuggestionRef.current = suggestion;
  }, [form, fieldName, suggestion]);
}

/** The name, code prefix and time zone of a new branch, under `namePrefix` in `form`. */
export default function BranchIdentityCard({ form, namePrefix = "", title, takenPrefixes }) {
  const { t } = useTranslation();
  const fieldNames = ["name", "codePrefix", "timeZone"].map((field) => namePrefix + field);
  const [nameField, codePrefixField, timeZoneField] = fieldNames;
  const [name, codePrefix, timeZone] = useWatch({ control: form.control, name: fieldNames });
  useSuggestedValue(form, codePrefixField, suggestCodePrefix(name, takenPrefixes));

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      <FormField
        form={form}
        name={nameField}
        label={t("branches.name")}
        placeholder={t("branches.namePlaceholder")}
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name={codePrefixField}
        label={t("branches.codePrefix")}
        hint={
          codePrefix
            ? t("branches.codeExample", { code: formatOrderCode(normalizeCode(codePrefix), 1) })
            : t("branches.codePrefixHint")
        }
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField
        form={form}
        name={timeZoneField}
        as={ChipGroup}
        layout="fill"
        label={t("branches.timeZone")}
        hint={timeZone ? t(`branches.regions.${timeZone}`) : t("branches.timeZoneHint")}
        options={TIME_ZONE_OPTIONS}
      />
      <Banner icon="lock-closed-outline" message={t("branches.immutableHint")} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
