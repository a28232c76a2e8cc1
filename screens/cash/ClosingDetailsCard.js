import { useTranslation } from "react-i18next";
import Card from "../../components/Card.js";
import DetailRow from "../../components/DetailRow.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useSession } from "../../hooks/useSession.js";

export default function ClosingDetailsCard({ cashSession }) {
  const { t } = useTranslation();
  const { branchId, closedAt, closedByName, closingNote } = cashSession;
  const { formatDate } = useFormatters(useSession().getBranch(branchId).timeZone);

  return (
    <Card>
      <DetailRow label={t("cashSession.closedAt")} value={formatDate(closedAt, "dateTime")} />
      <DetailRow label={t("cashSession.closedBy")} value={closedByName} />
      {Boolean(closingNote) && <DetailRow label={t("common.note")} value={closingNote} />}
    </Card>
  );
}
