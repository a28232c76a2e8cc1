import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import ListRow from "../../components/ListRow.js";
import { calculateExpectedCash } from "../../domain/cash/cashSession.js";
import { formatRupiah } from "../../domain/money.js";
import CashSessionBadge from "../cash/CashSessionBadge.js";
import { useSessionOpening } from "../cash/useSessionOpening.js";

export default function OpenSessionRow({ cashSession }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { branch, openedText, isLeftOpen } = useSessionOpening(cashSession);
  const { id: sessionId, status, staffName, openingIdr } = cashSession;

  return (
    <ListRow
      leading={<Avatar name={staffName} />}
      title={`${branch.name} · ${staffName}`}
      subtitle={`${openedText}\n${t("cashSession.capital", { openingIdr })}`}
      value={formatRupiah(calculateExpectedCash(cashSession))}
      trailing={isLeftOpen && <CashSessionBadge status={status} isLeftOpen />}
      onPress={() => navigation.navigate("CashSessionDetail", { sessionId })}
    />
  );
}
