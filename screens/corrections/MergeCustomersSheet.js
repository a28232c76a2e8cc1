import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import Card from "../../components/Card.js";
import DetailRow from "../../components/DetailRow.js";
import Field from "../../components/Field.js";
import RadioList from "../../components/RadioList.js";
import ReasonSheet from "../../components/ReasonSheet.js";
import { mergeCustomers } from "../../data/customers/commands.js";
import { sumBy } from "../../domain/collections.js";
import { formatInteger, formatRupiah } from "../../domain/money.js";
import { formatPhoneNumber } from "../../domain/phoneNumber.js";
import { useMutation } from "../../hooks/useMutation.js";
import CustomerPickerSheet from "../customers/CustomerPickerSheet.js";
import MergedBalanceRows from "../prepaid/MergedBalanceRows.js";

function MergedTotals({ customers }) {
  const { t } = useTranslation();
  const sumField = (field) => sumBy(customers, (customer) => customer[field]);

  return (
    <Field label={t("corrections.merge.result")}>
      <Card>
        <DetailRow
          label={t("corrections.merge.orders")}
          value={formatInteger(sumField("orderCount"))}
        />
        <DetailRow
          label={t("corrections.merge.points")}
          value={formatInteger(sumField("points"))}
        />
        <DetailRow label={t("payments.balance")} value={formatRupiah(sumField("balanceIdr"))} />
        <MergedBalanceRows customers={customers} />
      </Card>
    </Field>
  );
}

function ConfirmationSheet({ customers, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [customerId, setCustomerId] = useState(customers[0].id);
  const duplicate = customers.find(({ id }) => id !== customerId);
  const mutation = useMutation(mergeCustomers, {
    successMessage: t("corrections.merge.done"),
    onSuccess(_, input) {
      onClose();
      navigation.setParams({ customerId: input.customerId });
    },
  });
  const options = customers.map(({ id, name, phone }) => ({
    value: id,
    label: name,
    description: phone ? formatPhoneNumber(phone) : t("customers.noPhone"),
  }));

  return (
    <ReasonSheet
      title={t("corrections.merge.title")}
      message={t("corrections.merge.message")}
      confirmLabel={t("corrections.merge.confirm")}
      mutation={mutation}
      onConfirm={(reason) => mutation.run({ customerId, duplicateId: duplicate.id, reason })}
      onClose={onClose}
    >
      <RadioList
        label={t("corrections.merge.keep")}
        options={options}
        value={customerId}
        onChange={setCustomerId}
      />
      {customers.every(({ phone }) => phone) && (
        <Banner
          tone="warning"
          icon="call-outline"
          message={t("corrections.merge.lostPhone", { phone: formatPhoneNumber(duplicate.phone) })}
        />
      )}
      <MergedTotals customers={customers} />
    </ReasonSheet>
  );
}

/** For the page of `customer`, which afterwards shows the customer that stays. */
export default function MergeCustomersSheet({ customer, onClose }) {
  const { t } = useTranslation();
  const [customers, setCustomers] = useState(null);
  if (customers) return <ConfirmationSheet customers={customers} onClose={onClose} />;

  return (
    <CustomerPickerSheet
      title={t("corrections.merge.pickerTitle")}
      excludedId={customer.id}
      onSelect={(otherCustomer) => setCustomers([customer, otherCustomer])}
      onClose={onClose}
    />
  );
}
