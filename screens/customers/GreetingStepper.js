import { useTranslation } from "react-i18next";
import WhatsAppStepper from "../../components/WhatsAppStepper.js";
import { recordCustomerGreeting } from "../../data/customers/inactiveCustomers.js";
import { formatGreeting, needsGreeting } from "../../domain/customers/inactiveCustomers.js";
import { useErrorToast } from "../../hooks/useErrorMessage.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useNow } from "../../hooks/useNow.js";
import { useSession } from "../../hooks/useSession.js";
import { useSharing } from "../../hooks/useSharing.js";

/** Steps through a WhatsApp draft for each of the paginated `customers` who needs a greeting. */
export default function GreetingStepper({ customers }) {
  const { t } = useTranslation();
  const { business } = useSession();
  const { openWhatsApp } = useSharing();
  const now = useNow();
  const mutation = useMutation(recordCustomerGreeting, { onError: useErrorToast() });

  function openGreeting(customer) {
    mutation.run({ customerId: customer.id });
    openWhatsApp({ phone: customer.phone, text: formatGreeting(customer, business.name) });
  }

  return (
    <WhatsAppStepper
      result={customers}
      needsDraft={(customer) => needsGreeting(customer, now)}
      mutation={mutation}
      finishedTitle={t("customers.inactive.finished")}
      onOpen={openGreeting}
    />
  );
}
