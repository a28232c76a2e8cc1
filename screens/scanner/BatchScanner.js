import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import ListCard from "../../components/ListCard.js";
import SectionHeader from "../../components/SectionHeader.js";
import { useScanBatch } from "../../hooks/scanner/useScanBatch.js";
import { useBlockTapsOnRowMove } from "../../hooks/useBlockTapsOnRowMove.js";
import { useSession } from "../../hooks/useSession.js";
import { showToast } from "../../hooks/useToastStore.js";
import ReadyPrompt from "../orders/ReadyPrompt.js";
import { useAdvanceFlow } from "../orders/useAdvanceFlow.js";
import BatchWorkerPicker from "./BatchWorkerPicker.js";
import OrderScanner from "./OrderScanner.js";
import ScanLogRow from "./ScanLogRow.js";

export default function BatchScanner() {
  const { t } = useTranslation();
  const { staff, business } = useSession();
  const isFocused = useIsFocused();
  const advanceFlow = useAdvanceFlow();
  const [readyOrder, setReadyOrder] = useState(null);
  const [workerId, setWorkerId] = useState(staff.id);
  const batch = useScanBatch({
    workerId,
    onDuplicate: ({ code }) => showToast(t("scanner.duplicate", { code })),
  });
  useBlockTapsOnRowMove(batch.entries.map(({ order }) => order.id));

  function addOrder(order) {
    // The camera keeps scanning behind a sheet.
    if (!readyOrder && !advanceFlow.sheet) batch.addOrder(order);
  }

  return (
    <>
      {business.pieceRateStages.length > 0 && (
        <BatchWorkerPicker value={workerId} onChange={setWorkerId} />
      )}
      <OrderScanner isCompact hint={t("scanner.batchHint")} onOrder={addOrder} />
      {batch.entries.length === 0 ? (
        <Banner icon="layers-outline" message={t("scanner.logHint")} />
      ) : (
        <>
          <SectionHeader
            title={t("scanner.logTitle", { count: batch.entries.length })}
            action={{ label: t("scanner.restart"), onPress: batch.restartBatch }}
          />
          <ListCard>
            {batch.entries.map((entry) => (
              <ScanLogRow
                key={entry.order.id}
                entry={entry}
                advanceFlow={advanceFlow}
                onNotify={setReadyOrder}
              />
            ))}
          </ListCard>
        </>
      )}
      {readyOrder && isFocused && (
        <ReadyPrompt order={readyOrder} onClose={() => setReadyOrder(null)} />
      )}
      {advanceFlow.sheet}
    </>
  );
}
