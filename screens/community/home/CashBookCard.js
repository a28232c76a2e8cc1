import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import { createStatement } from "../../../domain/community/cashBook.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";

export default function CashBookCard({ cashBook }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentPeriod } = useCommunity();
  const { formatPeriod, formatCompactRupiah } = useCommunityFormatters();
  const { duesIdr, incomeIdr, expenseIdr } = createStatement(cashBook, currentPeriod);

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="wallet-outline" tone="success" />}
        title={t("community.home.cashBalance", { amountIdr: cashBook.balanceIdr })}
        subtitle={t("community.home.cashFlow", {
          month: formatPeriod(currentPeriod, "month"),
          received: formatCompactRupiah(duesIdr + incomeIdr),
          spent: formatCompactRupiah(expenseIdr),
        })}
        onPress={() => navigation.navigate("CommunityCashBook")}
      />
    </ListCard>
  );
}
