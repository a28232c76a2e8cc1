import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import DateTimeField from "../../../components/DateTimeField.js";
import FormField from "../../../components/FormField.js";
import FormSheet from "../../../components/FormSheet.js";
import ReasonField from "../../../components/ReasonField.js";
import { extendPackage } from "../../../data/prepaid/commands.js";
import { getBusinessDate } from "../../../domain/businessDate.js";
import { DAY_MS } from "../../../domain/duration.js";
import { extensionFormSchema } from "../../../domain/prepaid/prepaidSchemas.js";
import { formatQuantity } from "../../../domain/quantity.js";
import { usePrepaidMutation } from "../../../hooks/prepaid/usePrepaidMutation.js";
import { useNow } from "../../../hooks/useNow.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import { usePrepaidText } from "../usePrepaidText.js";

const SUGGESTED_DAY_COUNT = 7;

export default function ExtendPackageSheet({ customer, customerPackage, onClose }) {
  const { t } = useTranslation();
  const { formatValidity } = usePrepaidText();
  const { id: customerPackageId, name, unit, expiresAt, expiredQty, timeZone } = customerPackage;
  const firstDay = new Date(Math.max(expiresAt, useNow()));
  const form = useSchemaForm(extensionFormSchema, {
    lastDay: new Date(firstDay.getTime() + (SUGGESTED_DAY_COUNT - 1) * DAY_MS),
    reason: "",
  });
  const mutation = usePrepaidMutation(extendPackage, customer, {
    successMessage: t("prepaid.extend.done"),
    onSuccess: onClose,
  });

  function submitExtension({ lastDay, reason }) {
    mutation.run({ customerPackageId, validThrough: getBusinessDate(lastDay, timeZone), reason });
  }

  return (
    <FormSheet
      title={t("prepaid.extend.action")}
      form={form}
      mutation={mutation}
      submitLabel={t("prepaid.extend.confirm")}
      onSubmit={submitExtension}
      onClose={onClose}
    >
      <Banner icon="ticket-outline" title={name} message={formatValidity(customerPackage)} />
      <FormField
        form={form}
        name="lastDay"
        as={DateTimeField}
        label={t("prepaid.extend.lastDay")}
        hint={
          expiredQty > 0 &&
          t("prepaid.extend.restores", { quantity: formatQuantity(expiredQty, unit) })
        }
        timeZone={timeZone}
        minimumDate={firstDay}
      />
      <FormField form={form} name="reason" as={ReasonField} />
    </FormSheet>
  );
}
