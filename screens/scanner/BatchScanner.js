import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import ListCard from "../../components/ListCard.js";
import SectionHeader from "../../components/SectionHeader.js";
import { useScanBatch } from "../../hooks/scanner/useScanBatch.js";
import { showToast } from "../../hooks/useToastStore.js";
import AdvancePrompt from "../orders/AdvancePrompt.js";
import OrderScanner from "./OrderScanner.js";
import ScanLogRow from "./ScanLogRow.js";

export default function BatchScanner() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [prompt, setPrompt] = useState(null);
  const batch = useScanBatch({
    onDuplicate: ({ code }) => showToast(t("scanner.duplicate", { code })),
    onPaymentDue: (order) => setPrompt((openPrompt) => openPrompt ?? { kind: "handover", order }),
  });

  function addOrder(order) {
    // The camera keeps scanning behind a sheet.
    if (!prompt) batch.addOrder(order);
  }

  return (
    <>
      <OrderScanner hint={t("scanner.batchHint")} onOrder={addOrder} />
      {batch.entries.length === 0 ? (
        <Banner icon="layers-outline" message={t("scanner.logHint")} />
      ) : (
        <>
          <SectionHeader
            title={t("scanner.logTitle", { count: batch.entries.length })}
            action={{ label: t("scanner.restart"), onPress: batch.restart }}
          />
          <ListCard>
            {batch.entries.map((entry) => (
              <ScanLogRow
                key={entry.order.id}
                entry={entry}
                onNotify={(order) => setPrompt({ kind: "ready", order })}
              />
            ))}
          </ListCard>
        </>
      )}
      {prompt && isFocused && (
        <AdvancePrompt
          {...prompt}
          onAdvance={batch.advanceWithoutPayment}
          onClose={() => setPrompt(null)}
        />
      )}
    </>
  );
}
