import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { decodeBase64 } from "../domain/base64.js";
import { formatCsv } from "../domain/csv.js";
import { useDevice } from "./useDevice.js";
import { useErrorToast } from "./useErrorMessage.js";
import { showToast } from "./useToastStore.js";

function toFileName(title, extension) {
  return `${title.replace(/[^A-Za-z0-9]+/g, "-")}.${extension}`;
}

/**
 * Returns actions that pass content to other apps. Each reports its own failure in a toast.
 * `isPending` is true during a share or print request.
 */
export function useSharing() {
  const { t } = useTranslation();
  const { clipboard, linking, printer, sharing } = useDevice();
  const showErrorToast = useErrorToast();
  const [isPending, setIsPending] = useState(false);
  const isRunningRef = useRef(false);

  // The system rejects a second share or print request during one.
  async function runExclusively(request) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    await request().catch(showErrorToast);
    isRunningRef.current = false;
    setIsPending(false);
  }

  function copyText(text, message = t("common.copied")) {
    return clipboard.copyText(text).then(() => showToast(message), showErrorToast);
  }

  /** Opens a WhatsApp draft. Without `phone`, WhatsApp asks for the recipient. */
  function openWhatsApp({ phone, text = "" }) {
    const recipient = phone ? `phone=${phone.replace("+", "")}&` : "";
    // openUrl rejects when no installed app handles the scheme.
    return linking
      .openUrl(`whatsapp://send?${recipient}text=${encodeURIComponent(text)}`)
      .catch(() => copyText(text || phone, t("common.whatsAppMissing")));
  }

  function shareText(text) {
    return runExclusively(() => sharing.shareText(text));
  }

  function shareCsv({ title, rows }) {
    const file = {
      fileName: toFileName(title, "csv"),
      mimeType: "text/csv",
      content: formatCsv(rows),
    };
    return runExclusively(() => sharing.shareFile(file));
  }

  function shareWorkbook({ title, base64 }) {
    const file = {
      fileName: toFileName(title, "xlsx"),
      mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
      content: decodeBase64(base64),
    };
    return runExclusively(() => sharing.shareFile(file));
  }

  /** `width` and `height` are in points, 72 to the inch. */
  function sharePdf({ title, html, width, height }) {
    const document = { fileName: toFileName(title, "pdf"), html: String(html), width, height };
    return runExclusively(() => printer.sharePdf(document));
  }

  function printHtml({ html, width, height }) {
    return runExclusively(() => printer.printHtml({ html: String(html), width, height }));
  }

  return {
    copyText,
    openWhatsApp,
    shareText,
    shareCsv,
    shareWorkbook,
    sharePdf,
    printHtml,
    isPending,
  };
}
