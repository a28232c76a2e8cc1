import { useTranslation } from "react-i18next";
import Field from "../../components/Field.js";
import Icon from "../../components/Icon.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import { formatRupiah } from "../../domain/money.js";
import { allocatePayment } from "../../domain/payments/payment.js";

function AllocationRow({ order, allocationIdr }) {
  const { t } = useTranslation();
  const balanceIdr = order.balanceIdr - allocationIdr;
  const isPaid = balanceIdr === 0;

  return (
    <ListRow
      leading={
        <Icon
          name={isPaid ? "checkmark-circle" : "time-outline"}
          size={24}
          tone={isPaid ? "success" : "warning"}
        />
      }
      title={order.code}
      subtitle={isPaid ? t("receivables.paid") : t("receivables.remaining", { balanceIdr })}
      value={formatRupiah(allocationIdr)}
      valueTone={allocationIdr > 0 ? "default" : "secondary"}
    />
  );
}

export default function AllocationPreview({ orders, amountIdr }) {
  const { t } = useTranslation();
  const balancesIdr = orders.map(({ balanceIdr }) => balanceIdr);
  const { allocationsIdr } = allocatePayment(amountIdr, balancesIdr);

  return (
    <Field label={orders.length > 1 && t("receivables.oldestFirst")}>
      <ListCard>
        {orders.map((order, index) => (
          <AllocationRow key={order.id} order={order} allocationIdr={allocationsIdr[index]} />
        ))}
      </ListCard>
    </Field>
  );
}
