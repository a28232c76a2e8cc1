import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Row from "../../../components/Row.js";
import Text from "../../../components/Text.js";
import Touchable from "../../../components/Touchable.js";
import { getBillState } from "../../../domain/community/bill.js";
import {
  getDuesBill,
  listReviewBillIds,
  listStandings,
} from "../../../domain/community/memberStanding.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { joinDetails } from "../shared/joinDetails.js";
import BillStateTile from "./BillStateTile.js";
import { matrixStyles } from "./matrixStyles.js";

const STANDINGS_IMPLIED_BY_AMOUNT = ["arrears", "unpaid", "settled"];

export default function MatrixRow({ account, periods, isLast, onOpenBill }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { community, currentPeriod, today } = useCommunity();
  const { formatPeriod } = useCommunityFormatters();
  const { id: memberId, name, balanceIdr, creditIdr } = account;
  const reviewBillIds = listReviewBillIds(account);
  const amountText =
    (balanceIdr > 0 && t("community.balance.remaining", { amountIdr: balanceIdr })) ||
    (creditIdr > 0 && t("community.balance.creditAmount", { amountIdr: creditIdr }));
  const standingLabels = listStandings(account, { community, currentPeriod, today })
    .filter((standing) => !amountText || !STANDINGS_IMPLIED_BY_AMOUNT.includes(standing))
    .map((standing) => t(`community.standings.${standing}`));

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
          {joinDetails([amountText, ...standingLabels])}
        </Text>
      </Touchable>
      {periods.map(renderCell)}
    </Row>
  );
}
