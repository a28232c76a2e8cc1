import Avatar from "../../components/Avatar.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import CashSessionBadge from "./CashSessionBadge.js";
import { useSessionOpening } from "./useSessionOpening.js";

export default function SessionStaffCard({ cashSession }) {
  const { staffName, status } = cashSession;
  const { branch, openedText, isLeftOpen } = useSessionOpening(cashSession);

  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={staffName} />}
        title={`${staffName} · ${branch.name}`}
        subtitle={openedText}
        trailing={<CashSessionBadge status={status} isLeftOpen={isLeftOpen} />}
      />
    </ListCard>
  );
}
