import { useTranslation } from "react-i18next";
import IconButton from "../../../components/IconButton.js";
import { useDuesReminder } from "../../../hooks/community/useDuesReminder.js";

export default function ReminderButton({ account }) {
  const { t } = useTranslation();
  const { canRemind, openReminder, mutation } = useDuesReminder();
  if (!canRemind(account)) return null;

  return (
    <IconButton
      icon="logo-whatsapp"
      label={t("community.reminders.remind", { name: account.name })}
      disabled={mutation.isPending || mutation.isDisabled}
      onPress={() => openReminder(account)}
    />
  );
}
