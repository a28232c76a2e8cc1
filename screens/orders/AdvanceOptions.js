import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Row from "../../components/Row.js";
import { canJumpToReady } from "../../domain/orders/orderStatus.js";
import { listCompletedStages } from "../../domain/orders/workCredits.js";
import { useIsOnline } from "../../hooks/useIsOnline.js";
import AdvanceSheet from "./AdvanceSheet.js";

/**
 * The other ways to advance `orders`: in a colleague's name, and straight to ready. Calls
 * `onAdvance({ orders, targetStatus, workerIds })`, with the orders as they were when the sheet opened.
 */
export default function AdvanceOptions({ orders, isPending, onAdvance }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [request, setRequest] = useState(null);
  const completesStage = orders.some((order) => listCompletedStages(order).length > 0);
  const canJump = orders.some(canJumpToReady);
  const buttonProps = {
    fill: true,
    variant: "tonal",
    size: "small",
    disabled: !isOnline || isPending,
  };

  function confirmRequest(workerIds) {
    setRequest(null);
    onAdvance({ ...request, workerIds });
  }

  return (
    <>
      {(completesStage || canJump) && (
        <Row wrap>
          {completesStage && (
            <Button
              {...buttonProps}
              icon="people-outline"
              label={t("orderWork.nameColleague")}
              onPress={() => setRequest({ orders })}
            />
          )}
          {canJump && (
            <Button
              {...buttonProps}
              icon="play-forward-outline"
              label={t("orderWork.jump")}
              onPress={() => setRequest({ orders, targetStatus: "ready" })}
            />
          )}
        </Row>
      )}
      {request && (
        <AdvanceSheet {...request} onConfirm={confirmRequest} onClose={() => setRequest(null)} />
      )}
    </>
  );
}
