import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import { createCustomer, updateCustomer } from "../../data/customers/commands.js";
import { customerSchema } from "../../domain/customers/customer.js";
import { formatPhoneNumber } from "../../domain/phoneNumber.js";
import { toSearchToken } from "../../domain/search.js";
import { useDocumentId } from "../../hooks/useDocumentId.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { showToast } from "../../hooks/useToastStore.js";

function getDefaultValues(customer, initialText) {
  if (customer) {
    const { name, phone, address } = customer;
    return { name, phone: phone ? formatPhoneNumber(phone) : "", address };
  }
  const fieldName = /^\d+$/.test(toSearchToken(initialText)) ? "phone" : "name";
  return { name: "", phone: "", address: "", [fieldName]: initialText.trim() };
}

/**
 * Edits `customer`, or adds one whose name or phone starts as `initialText`. Calls
 * `onSaved(customerId)`, with the existing customer's id when the phone is already known.
 */
export default function CustomerFormSheet({ customer, initialText = "", onSaved, onClose }) {
  const { t } = useTranslation();
  const newCustomerId = useDocumentId();
  const defaultValues = getDefaultValues(customer, initialText);
  const form = useSchemaForm(customerSchema, defaultValues);
  const createCustomerMutation = useMutation(createCustomer, {
    onSuccess({ customerId, isExisting }) {
      showToast(isExisting ? t("customers.existingSelected") : t("customers.saved"));
      onSaved(customerId);
    },
  });
  const updateCustomerMutation = useMutation(updateCustomer, {
    successMessage: t("customers.saved"),
    onSuccess: () => onSaved(customer.id),
  });
  const mutation = customer ? updateCustomerMutation : createCustomerMutation;

  return (
    <FormSheet
      title={customer ? t("customers.edit") : t("customers.newCustomer")}
      form={form}
      mutation={mutation}
      submitLabel={t("customers.save")}
      onSubmit={(profile) =>
        mutation.run({ customerId: customer?.id ?? newCustomerId, ...profile })
      }
      onClose={onClose}
    >
      <FormField
        form={form}
        name="name"
        icon="person-outline"
        label={t("customers.name")}
        autoCapitalize="words"
        autoFocus={!defaultValues.name}
      />
      <FormField
        form={form}
        name="phone"
        icon="logo-whatsapp"
        label={t("customers.phone")}
        hint={t("customers.phoneHint")}
        keyboardType="phone-pad"
        autoFocus={!customer && Boolean(defaultValues.name)}
      />
      <FormField
        form={form}
        name="address"
        icon="location-outline"
        label={t("customers.address")}
        placeholder={t("customers.addressHint")}
        autoCapitalize="words"
      />
    </FormSheet>
  );
}
