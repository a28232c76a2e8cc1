import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import DetailRow from "../../../components/DetailRow.js";
import Row from "../../../components/Row.js";
import { formatRupiah } from "../../../domain/money.js";
import { canActInBranch } from "../../../domain/roles.js";
import { useSession } from "../../../hooks/useSession.js";
import AcceptCashSheet from "./AcceptCashSheet.js";
import CorrectCashSheet from "./CorrectCashSheet.js";

/** What the driver of a finished delivery collected, with the cashier's actions. */
export default function DeliveryCashCard({ delivery }) {
  const { t } = useTranslation();
  const { branchId, heldIdr, acceptedIdr, balanceIdr } = delivery;
  const canCorrect = canActInBranch(useSession().staff, branchId) && heldIdr + balanceIdr > 0;
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  return (
    <>
      {heldIdr + acceptedIdr + balanceIdr > 0 && (
        <Card>
          {acceptedIdr > 0 && (
            <DetailRow label={t("driverCash.handedIn")} value={formatRupiah(acceptedIdr)} />
          )}
          <DetailRow
            isTotal={heldIdr > 0}
            label={t("driverCash.title")}
            value={formatRupiah(heldIdr)}
          />
          {canCorrect && (
            <Row>
              <Button
                fill
                variant="outline"
                size="small"
                label={t("driverCash.correct")}
                onPress={() => setSheet({ name: "correct", delivery })}
              />
              {heldIdr > 0 && (
                <Button
                  fill
                  size="small"
                  label={t("driverCash.accept")}
                  onPress={() => setSheet({ name: "accept", delivery })}
                />
              )}
            </Row>
          )}
        </Card>
      )}
      {sheet?.name === "correct" && (
        <CorrectCashSheet delivery={sheet.delivery} onClose={closeSheet} />
      )}
      {sheet?.name === "accept" && (
        <AcceptCashSheet deliveries={[sheet.delivery]} onClose={closeSheet} />
      )}
    </>
  );
}
