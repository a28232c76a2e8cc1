import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import AmountHero from "../../../components/AmountHero.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import PeriodStepper from "../../../components/PeriodStepper.js";
import Row from "../../../components/Row.js";
import { createStatement, listCashBookPeriods } from "../../../domain/community/cashBook.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import RecapSheet from "./RecapSheet.js";
import StatementRows from "./StatementRows.js";

export default function CashBookSummary({ cashBook, period, onChangePeriod }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin, currentPeriod } = useCommunity();
  const [isSharingRecap, setIsSharingRecap] = useState(false);
  const statement = createStatement(cashBook, period);
  const [firstPeriod = currentPeriod] = listCashBookPeriods(cashBook);

  return (
    <>
      <AmountHero label={t("community.cashBook.balance")} amountIdr={cashBook.balanceIdr} />
      <Card>
        <PeriodStepper
          isInCard
          value={period}
          min={firstPeriod}
          max={currentPeriod}
          onChange={onChangePeriod}
        />
        <StatementRows statement={statement} />
        {isAdmin && (
          <Row>
            <Button
              fill
              size="small"
              variant="tonal"
              icon="receipt-outline"
              label={t("community.cashBook.receipts")}
              onPress={() => navigation.navigate("CommunityPaymentList", { period })}
            />
            <Button
              fill
              size="small"
              variant="tonal"
              icon="logo-whatsapp"
              label={t("community.recap.open")}
              onPress={() => setIsSharingRecap(true)}
            />
          </Row>
        )}
      </Card>
      {isAdmin && (
        <ListCard>
          <ListRow
            leading={<IconTile icon="document-text-outline" tone="violet" />}
            title={t("community.yearlyStatement.title")}
            subtitle={t("community.yearlyStatement.hint")}
            onPress={() =>
              navigation.navigate("CommunityYearlyStatement", {
                year: period.slice(0, "YYYY".length),
              })
            }
          />
        </ListCard>
      )}
      {isSharingRecap && (
        <RecapSheet
          period={period}
          statement={statement}
          onClose={() => setIsSharingRecap(false)}
        />
      )}
    </>
  );
}
