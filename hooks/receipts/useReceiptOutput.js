import { useNavigation } from "@react-navigation/native";
import { formatRawBtUrl, renderReceiptEscPos } from "../../domain/receipts/renderEscPos.js";
import { renderReceiptHtml } from "../../domain/receipts/renderHtml.js";
import { useDevice } from "../useDevice.js";
import { usePreferenceStore } from "../usePreferenceStore.js";
import { useSharing } from "../useSharing.js";

/** `run(receipt)` prints by this device's method, or by `methodOverride`. */
export function usePrintReceipt(methodOverride) {
  const navigation = useNavigation();
  const { linking } = useDevice();
  const { printHtml, isPending } = useSharing();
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
  return { run: method === "rawBt" ? printWithRawBt : printWithDialog, isPending };
}

/** `run(receipt)` shares a PDF. */
export function useShareReceipt() {
  const { sharePdf, isPending } = useSharing();
  const { paperWidthMm } = usePreferenceStore();

  function shareReceipt(receipt) {
    return sharePdf({ title: receipt.title, ...renderReceiptHtml(receipt, paperWidthMm) });
  }

  return { run: shareReceipt, isPending };
}
