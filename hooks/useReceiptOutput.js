import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { formatRawBtUrl, renderReceiptEscPos } from "../domain/receipt/renderEscPos.js";
import { renderReceiptHtml } from "../domain/receipt/renderHtml.js";
import { useDevice } from "./useDevice.js";
import { usePreferenceStore } from "./usePreferenceStore.js";
import { useSharing } from "./useSharing.js";

/** Returns `{ run, isPending }`. The system rejects a second print or share request during one. */
function useExclusiveAction(action) {
  const [isPending, setIsPending] = useState(false);
  const isRunningRef = useRef(false);

  async function run(receipt) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await action(receipt);
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}

/** `run(receipt)` prints by this device's method, or by `methodOverride`. */
export function usePrintReceipt(methodOverride) {
  const navigation = useNavigation();
  const { linking } = useDevice();
  const { printHtml } = useSharing();
  const { paperWidthMm, printMethod } = usePreferenceStore();

  function printWithDialog(receipt) {
    return printHtml(renderReceiptHtml(receipt, paperWidthMm));
  }

  function printWithRawBt(receipt) {
    // openUrl rejects when no installed app handles the scheme.
    return linking
      .openUrl(formatRawBtUrl(renderReceiptEscPos(receipt, paperWidthMm)))
      .catch(() => navigation.navigate("MissingPrinterApp", { receipt }));
  }

  const method = methodOverride ?? printMethod;
  return useExclusiveAction(method === "rawBt" ? printWithRawBt : printWithDialog);
}

/** `run(receipt)` shares a PDF. */
export function useShareReceipt() {
  const { sharePdf } = useSharing();
  const { paperWidthMm } = usePreferenceStore();
  return useExclusiveAction((receipt) =>
    sharePdf({ title: receipt.title, ...renderReceiptHtml(receipt, paperWidthMm) }),
  );
}
