import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import AmountHero from "../../../components/AmountHero.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import DetailRow from "../../../components/DetailRow.js";
import Divider from "../../../components/Divider.js";
import PeriodStepper from "../../../components/PeriodStepper.js";
import Row from "../../../components/Row.js";
import { createStatement, listCashBookPeriods } from "../../../domain/community/cashBook.js";
import { formatRupiah, formatSignedRupiah } from "../../../domain/money.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import RecapSheet from "./RecapSheet.js";

export default function CashBookSummary({ cashBook, period, onChangePeriod }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager, currentPeriod } = useCommunity();
  const [isSharingRecap, setIsSharingRecap] = useState(false);
  const statement = createStatement(cashBook, period);
  const [firstPeriod = currentPeriod] = listCashBookPeriods(cashBook);

  return (
    <>
      <AmountHero label={t("community.cashBook.balance")} amountIdr={cashBook.balanceIdr} />
      <Card>
        <PeriodStepper
          value={period}
          min={firstPeriod}
          max={currentPeriod}
          onChange={onChangePeriod}
        />
        <DetailRow
          label={t("community.cashKinds.opening")}
          value={formatRupiah(statement.openingIdr)}
        />
        <DetailRow
          label={t("community.cashBook.dues")}
          value={formatSignedRupiah(statement.duesIdr)}
          valueTone={statement.duesIdr < 0 ? "danger" : "success"}
        />
        <DetailRow
          label={t("community.cashBook.otherIncome")}
          value={formatSignedRupiah(statement.incomeIdr)}
          valueTone="success"
        />
        <DetailRow
          label={t("community.cashBook.expenses")}
          value={formatSignedRupiah(-statement.expenseIdr)}
          valueTone="danger"
        />
        {statement.correctionIdr !== 0 && (
          <DetailRow
            label={t("community.cashBook.corrections")}
            value={formatSignedRupiah(statement.correctionIdr)}
            valueTone="warning"
          />
        )}
        <Divider isDashed />
        <DetailRow
          isTotal
          label={t("community.cashBook.closing")}
          value={formatRupiah(statement.closingIdr)}
        />
        {isManager && (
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
