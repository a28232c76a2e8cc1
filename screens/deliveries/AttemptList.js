import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import SectionHeader from "../../components/SectionHeader.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useSession } from "../../hooks/useSession.js";
import AttemptBadge from "./AttemptBadge.js";

export default function AttemptList({ delivery: { kind, branchId, attempts } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters(useSession().getBranch(branchId).timeZone);
  if (attempts.length === 0) return null;

  return (
    <>
      <SectionHeader title={t("deliveries.attempts")} />
      <ListCard>
        {attempts.map(({ driverName, outcome, reason, at }, index) => (
          <ListRow
            key={index}
            leading={<Avatar name={driverName} />}
            title={driverName}
            subtitle={[formatDate(at, "dayMonthTime"), reason].filter(Boolean).join(" · ")}
            trailing={<AttemptBadge kind={kind} outcome={outcome} />}
          />
        ))}
      </ListCard>
    </>
  );
}
