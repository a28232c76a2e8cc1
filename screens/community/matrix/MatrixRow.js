import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import Touchable from "../../../components/Touchable.js";
import { getBillState } from "../../../domain/community/bill.js";
import {
  getDuesBill,
  getStanding,
  listReviewBillIds,
} from "../../../domain/community/memberStanding.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import BillStateTile from "./BillStateTile.js";
import { matrixStyles } from "./matrixStyles.js";

export default function MatrixRow({ account, periods, isLast, onOpenBill }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useCommunity();
  const { formatPeriod } = useCommunityFormatters();
  const { id: memberId, name, balanceIdr, creditIdr } = account;
  const reviewBillIds = listReviewBillIds(account);

  function describeBalance() {
    if (balanceIdr > 0) return t("community.balance.remaining", { amountIdr: balanceIdr });
    if (creditIdr > 0) return t("community.balance.creditAmount", { amountIdr: creditIdr });
    return t(`community.standings.${getStanding(account, today)}`);
  }

  function renderCell(period) {
    const bill = getDuesBill(account, period);
    if (!bill) {
      return (
        <View key={period} aria-hidden style={matrixStyles.cell}>
          <Text tone="secondary">–</Text>
        </View>
      );
    }
    const state = getBillState(bill, { today, reviewBillIds });
    const label = [name, formatPeriod(period, "monthYear"), t(`community.billStates.${state}`)];
    return (
      <Touchable
        key={period}
        aria-label={label.join(", ")}
        onPress={() => onOpenBill({ billId: bill.id, memberId })}
        style={matrixStyles.cell}
      >
        <BillStateTile state={state} size={34} />
      </Touchable>
    );
  }

  return (
    <Row gap={0} style={[matrixStyles.row, isLast && matrixStyles.lastRow]}>
      <Touchable
        onPress={() => navigation.navigate("CommunityMember", { memberId })}
        style={matrixStyles.nameCell}
      >
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone="secondary">
          {describeBalance()}
        </Text>
      </Touchable>
      {periods.map(renderCell)}
    </Row>
  );
}
