import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import { formatBalanceReminder } from "../../domain/receivables/receivables.js";
import { useSession } from "../../hooks/useSession.js";
import { useSharing } from "../../hooks/useSharing.js";
import MessageSheet from "../messages/MessageSheet.js";

/** One order uses the business's reminder template; several are listed in one message. */
export default function ReminderButton({ customer, orders }) {
  const { t } = useTranslation();
  const { business } = useSession();
  const { openWhatsApp } = useSharing();
  const [messageOrder, setMessageOrder] = useState(null);

  function remindCustomer() {
    if (orders.length === 1) {
      setMessageOrder(orders[0]);
      return;
    }
    const names = { businessName: business.name, customerName: customer.name };
    openWhatsApp({ phone: customer.phone, text: formatBalanceReminder({ ...names, orders }) });
  }

  return (
    <>
      <Button
        variant="inverse"
        size="small"
        icon="logo-whatsapp"
        label={t("receivables.remind")}
        onPress={remindCustomer}
      />
      {messageOrder && (
        <MessageSheet order={messageOrder} kind="reminder" onClose={() => setMessageOrder(null)} />
      )}
    </>
  );
}
