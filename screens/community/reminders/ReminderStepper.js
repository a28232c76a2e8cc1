import { useTranslation } from "react-i18next";
import WhatsAppStepper from "../../../components/WhatsAppStepper.js";
import { needsReminder } from "../../../domain/community/memberStanding.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useDuesReminder } from "../../../hooks/community/useDuesReminder.js";

/** Offers the next member in the paginated `debtors` who needs a reminder today. */
export default function ReminderStepper({ debtors }) {
  const { t } = useTranslation();
  const { community, today } = useCommunity();
  const { canRemind, openReminder, mutation } = useDuesReminder();

  return (
    <WhatsAppStepper
      result={debtors}
      needsDraft={(account) =>
        canRemind(account) && needsReminder(account, today, community.timeZone)
      }
      mutation={mutation}
      finishedTitle={t("community.reminders.finished")}
      onOpen={openReminder}
    />
  );
}
