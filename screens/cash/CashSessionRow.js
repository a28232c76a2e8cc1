import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import ListRow from "../../components/ListRow.js";
import { getCorrectedCount, getNetVariance } from "../../domain/cash/cashCorrection.js";
import { calculateExpectedCash } from "../../domain/cash/cashSession.js";
import { formatRupiah } from "../../domain/money.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import CashSessionBadge from "./CashSessionBadge.js";
import { useSessionOpening } from "./useSessionOpening.js";
import VarianceBadge from "./VarianceBadge.js";

export default function CashSessionRow({ cashSession, correction, showsBranch = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { branch, isLeftOpen } = useSessionOpening(cashSession);
  const { formatDate } = useFormatters(branch.timeZone);
  const { id, status, staffName, openedAt, closedAt } = cashSession;
  const openingIdr = getCorrectedCount(cashSession, correction, "openingIdr");
  const closingCountIdr = getCorrectedCount(cashSession, correction, "closingCountIdr");
  const isOpen = status === "open";
  const timeText = isOpen
    ? t("cashSession.since", { time: formatDate(openedAt, isLeftOpen ? "dayMonth" : "time") })
    : `${formatDate(openedAt, "time")}–${formatDate(closedAt, "time")}`;
  const sessionText = showsBranch ? `${branch.name} · ${timeText}` : timeText;

  return (
    <ListRow
      leading={<Avatar name={staffName} />}
      title={staffName}
      subtitle={`${sessionText}\n${t("cashSession.capital", { openingIdr })}`}
      value={formatRupiah(isOpen ? calculateExpectedCash(cashSession) : closingCountIdr)}
      trailing={
        isOpen ? (
          <CashSessionBadge status={status} isLeftOpen={isLeftOpen} />
        ) : (
          <VarianceBadge varianceIdr={getNetVariance(cashSession, correction)} />
        )
      }
      onPress={() => navigation.navigate("CashSessionDetail", { sessionId: id })}
    />
  );
}
