import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import DetailRow from "../../components/DetailRow.js";
import Field from "../../components/Field.js";
import ListCard from "../../components/ListCard.js";
import QueryView from "../../components/QueryView.js";
import ReasonSheet from "../../components/ReasonSheet.js";
import { changeOrderCustomer } from "../../data/orders/commands.js";
import { formatRupiah } from "../../domain/money.js";
import { priceMovedOrder } from "../../domain/orders/planCustomerChange.js";
import { getDepositPaid } from "../../domain/prepaid/orderChanges.js";
import { useCustomer } from "../../hooks/customers/useCustomers.js";
import { useConfirmedOrder } from "../../hooks/orders/useConfirmedOrder.js";
import { useOrderMutation } from "../../hooks/orders/useOrderMutations.js";
import { useFrozenValue } from "../../hooks/useFrozenValue.js";
import { useNow } from "../../hooks/useNow.js";
import CustomerFormSheet from "../customers/CustomerFormSheet.js";
import CustomerPickerSheet from "../customers/CustomerPickerSheet.js";
import CustomerRow from "../customers/CustomerRow.js";
import PrepaidReturnNotice from "../prepaid/order/PrepaidReturnNotice.js";

function ConfirmationSheet({ order: liveOrder, customerId, onClose }) {
  const { t } = useTranslation();
  const { id: orderId, code } = liveOrder;
  const newCustomer = useCustomer(customerId);
  const mutation = useOrderMutation(changeOrderCustomer, liveOrder, {
    getAmount: () => liveOrder.totalIdr,
    successMessage: t("corrections.customerChange.done", { code, name: newCustomer.data?.name }),
    onSuccess: onClose,
  });
  const order = useConfirmedOrder(liveOrder, mutation.error);
  const now = useNow();
  const pricing = useFrozenValue(
    newCustomer.data && priceMovedOrder(order, newCustomer.data, now),
    mutation.isPending,
  );
  const expectedTotalIdr = pricing?.totalIdr ?? order.totalIdr;

  return (
    <ReasonSheet
      isDestructive={false}
      title={t("corrections.customerChange.title", { code })}
      message={t("corrections.customerChange.message")}
      confirmLabel={t("corrections.customerChange.confirm")}
      mutation={{ ...mutation, isDisabled: mutation.isDisabled || !newCustomer.data }}
      onConfirm={(reason) =>
        mutation.run({
          orderId,
          customerId,
          expectedRevision: order.revision,
          expectedTotalIdr,
          reason,
        })
      }
      onClose={onClose}
    >
      <Field label={t("corrections.customerChange.from")}>
        <ListCard>
          <CustomerRow customer={{ name: order.customerName, phone: order.customerPhone }} />
        </ListCard>
      </Field>
      <Field label={t("corrections.customerChange.to")}>
        <QueryView result={newCustomer} skeletonHeights={[64]}>
          {(customer) => (
            <ListCard>
              <CustomerRow customer={customer} />
            </ListCard>
          )}
        </QueryView>
      </Field>
      <PrepaidReturnNotice
        customerName={order.customerName}
        depositIdr={getDepositPaid(order).depositPaidIdr}
        lines={pricing ? order.lines : []}
      />
      {pricing && (
        <DetailRow
          isTotal
          label={t("corrections.edit.newTotal")}
          value={formatRupiah(expectedTotalIdr)}
        />
      )}
    </ReasonSheet>
  );
}

export default function ChangeCustomerSheet({ order, onClose }) {
  const { t } = useTranslation();
  const [customerId, setCustomerId] = useState(null);
  const [isAdding, setIsAdding] = useState(false);
  if (customerId)
    return <ConfirmationSheet order={order} customerId={customerId} onClose={onClose} />;

  return (
    <CustomerPickerSheet
      title={t("corrections.customerChange.action")}
      excludedId={order.customerId}
      footer={
        <Button
          variant="tonal"
          icon="person-add-outline"
          label={t("orders.customer.add")}
          onPress={() => setIsAdding(true)}
        />
      }
      onSelect={({ id }) => setCustomerId(id)}
      onClose={onClose}
    >
      {isAdding && <CustomerFormSheet onSaved={setCustomerId} onClose={() => setIsAdding(false)} />}
    </CustomerPickerSheet>
  );
}
