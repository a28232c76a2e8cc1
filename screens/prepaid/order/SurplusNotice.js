import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import { getVoidId } from "../../../domain/payments/payment.js";
import { getSurplusEntryId } from "../../../domain/prepaid/surplus.js";
import { usePrepaidEntry } from "../../../hooks/prepaid/usePrepaid.js";
import { useSession } from "../../../hooks/useSession.js";

/** Warns that a void of `payment` leaves the top-up that the same tender paid for. */
export default function SurplusNotice({
  payment: { method, orderId, orderRevision, settlementId },
}) {
  const { t } = useTranslation();
  const { hasPrepaid } = useSession().business;
  const saveId = orderRevision === 1 ? orderId : settlementId;
  const entry = usePrepaidEntry(hasPrepaid && saveId ? getSurplusEntryId(saveId) : null).data;
  const voidEntry = usePrepaidEntry(entry ? getVoidId(entry.id) : null).data;
  if (entry?.payments[0].method !== method || voidEntry !== null) return null;

  return (
    <Banner
      tone="warning"
      icon="wallet-outline"
      message={t("prepaid.order.surplusStays", { amountIdr: entry.amountIdr, code: entry.code })}
    />
  );
}
