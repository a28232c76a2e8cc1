import { useState } from "react";
import { useTranslation } from "react-i18next";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import { updateCustomer } from "../../data/customers/commands.js";
import { createDistinctCustomer } from "../../data/customers/namesakes.js";
import { customerSchema } from "../../domain/customers/customer.js";
import { formatPhoneNumber } from "../../domain/phoneNumber.js";
import { parseSearchWords } from "../../domain/search.js";
import { useDocumentId } from "../../hooks/useDocumentId.js";
import { useExpectedRecord } from "../../hooks/useExpectedRecord.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { showToast } from "../../hooks/useToastStore.js";
import NamesakeSheet from "./NamesakeSheet.js";

function getDefaultValues(customer, initialText) {
  if (customer) {
    const { name, phone, address } = customer;
    return { name, phone: phone ? formatPhoneNumber(phone) : "", address };
  }
  const fieldName = /^\d+$/.test(parseSearchWords(initialText).join("")) ? "phone" : "name";
  return { name: "", phone: "", address: "", [fieldName]: initialText.trim() };
}

/**
 * Edits `customer`, or adds one whose name or phone starts as `initialText`. Calls
 * `onSaved(customerId)`, with the existing customer's id when the phone is already known or the
 * user picks a customer of the same name.
 */
export default function CustomerFormSheet({ customer, initialText = "", onSaved, onClose }) {
  const { t } = useTranslation();
  const newCustomerId = useDocumentId();
  const defaultValues = getDefaultValues(customer, initialText);
  const form = useSchemaForm(customerSchema, defaultValues);
  const { expectedRecord, showStoredRecord } = useExpectedRecord(customer, form, getDefaultValues);
  const [namesakeCheck, setNamesakeCheck] = useState(null);
  const createMutation = useMutation(createDistinctCustomer, {
    onSuccess({ namesakes, customerId, isExisting }, input) {
      if (namesakes) {
        // Nothing was saved, so closing the form still asks first.
        createMutation.reset();
        setNamesakeCheck({ namesakes, input });
        return;
      }
      showToast(isExisting ? t("customers.existingSelected") : t("customers.saved"));
      onSaved(customerId);
    },
  });
  const updateMutation = useMutation(updateCustomer, {
    successMessage: t("customers.saved"),
    onSuccess: (_, { customerId }) => onSaved(customerId),
    onError: showStoredRecord,
  });
  const isUpdating = Boolean(customer || updateMutation.isPending || updateMutation.error);

  function saveProfile(profile) {
    if (customer) {
      updateMutation.run({ customerId: customer.id, expectedRecord, ...profile });
    } else {
      updateMutation.reset();
      createMutation.run({ customerId: newCustomerId, ...profile });
    }
  }

  function addDifferentPerson() {
    setNamesakeCheck(null);
    createMutation.run({ ...namesakeCheck.input, isDifferentPerson: true });
  }

  /** The namesake gains the typed phone and address where it has none. */
  function selectNamesake(namesake) {
    const phone = namesake.phone ?? namesakeCheck.input.phone;
    const address = namesake.address || namesakeCheck.input.address;
    setNamesakeCheck(null);
    if (phone === namesake.phone && address === namesake.address) onSaved(namesake.id);
    else updateMutation.run({ customerId: namesake.id, name: namesake.name, phone, address });
  }

  return (
    <FormSheet
      title={customer ? t("customers.edit") : t("customers.newCustomer")}
      form={form}
      mutation={isUpdating ? updateMutation : createMutation}
      submitLabel={t("customers.save")}
      onSubmit={saveProfile}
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
      {namesakeCheck && (
        <NamesakeSheet
          namesakes={namesakeCheck.namesakes}
          onSelect={selectNamesake}
          onAdd={addDifferentPerson}
          onClose={() => setNamesakeCheck(null)}
        />
      )}
    </FormSheet>
  );
}
