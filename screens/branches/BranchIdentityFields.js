import { useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import FormField from "../../components/FormField.js";
import TimeZoneField from "../../components/TimeZoneField.js";
import { suggestCodePrefix } from "../../domain/branches/branch.js";
import { formatOrderCode } from "../../domain/orders/orderCode.js";
import { normalizeCode } from "../../domain/text.js";

/** Keeps `codePrefix` equal to `suggestion` until the user types another value. */
function useSuggestedPrefix(form, suggestion) {
  const previousSuggestionRef = useRef("");

  useEffect(() => {
    if (form.getValues("codePrefix") === previousSuggestionRef.current) {
      const shouldValidate = form.getFieldState("codePrefix").invalid;
      form.setValue("codePrefix", suggestion, { shouldValidate });
    }
    previousSuggestionRef.current = suggestion;
  }, [form, suggestion]);
}

export default function BranchIdentityFields({ form, takenPrefixes }) {
  const { t } = useTranslation();
  const { name, codePrefix, timeZone } = useWatch({ control: form.control });
  useSuggestedPrefix(form, suggestCodePrefix(name, takenPrefixes));

  return (
    <>
      <FormField
        form={form}
        name="name"
        label={t("branches.name")}
        placeholder={t("branches.namePlaceholder")}
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="timeZone"
        as={TimeZoneField}
        label={t("branches.timeZone")}
        hint={timeZone ? t(`branches.regions.${timeZone}`) : t("branches.timeZoneHint")}
      />
      <FormField
        form={form}
        name="codePrefix"
        label={t("branches.codePrefix")}
        hint={
          codePrefix
            ? t("branches.codeExample", { code: formatOrderCode(normalizeCode(codePrefix), 1) })
            : t("branches.codePrefixHint")
        }
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Banner icon="lock-closed-outline" message={t("branches.immutableHint")} />
    </>
  );
}
