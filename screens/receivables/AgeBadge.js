import { useTranslation } from "react-i18next";
import StatusBadge from "../../components/StatusBadge.js";

const BRACKET_TONES = { overMonth: "danger", overWeek: "warning", recent: "neutral" };

export default function AgeBadge({ age: { ageDays, bracket } }) {
  const { t } = useTranslation();

  return (
    <StatusBadge
      tone={BRACKET_TONES[bracket]}
      icon="time-outline"
      label={ageDays === 0 ? t("common.today") : t("receivables.ageDays", { count: ageDays })}
    />
  );
}
