import { gzipSync } from "node:zlib";
import * as logger from "firebase-functions/logger";
import { onRequest } from "firebase-functions/v2/https";
import { formatReceiptUrl, parseReceiptUrl } from "../../../domain/web/links.js";
import { findLegalPage, renderLegalPage } from "./legal/legalPage.js";
import { renderErrorPage, renderNotFoundPage } from "./noticePages.js";
import { CONTENT_SECURITY_POLICY } from "./page.js";
import { contactEmail, contactName, webBaseUrl } from "./parameters.js";
import { createQrisFile, QRIS_FILE_PATH } from "./receipt/qris.js";
import { readReceiptRecords } from "./receipt/readReceiptRecords.js";
import { renderReceiptPage } from "./receipt/receiptPage.js";

const HEADERS = {
  "Cache-Control": "no-store",
  "Content-Security-Policy": CONTENT_SECURITY_POLICY,
  "Referrer-Policy": "no-referrer",
  "X-Content-Type-Options": "nosniff",
  "X-Robots-Tag": "noindex",
};

/** Returns `{ status?, page }`, or `{ fileName, file }` for a download. */
async function resolvePath(path) {
  const baseUrl = webBaseUrl.value();
  const legalPage = findLegalPage(path);
  if (legalPage) {
    const contact = { name: contactName.value(), email: contactEmail.value() };
    return { page: renderLegalPage(legalPage, { baseUrl, contact }) };
  }

  const isQrisFile = path.endsWith(QRIS_FILE_PATH);
  const link = parseReceiptUrl(isQrisFile ? path.slice(0, -QRIS_FILE_PATH.length) : path);
  const records = link && (await readReceiptRecords(link));
  if (!records || (isQrisFile && !records.branch.qris))
    return { status: 404, page: renderNotFoundPage() };
  if (isQrisFile) {
    return {
      fileName: `QRIS-${records.order.code}.png`,
      file: await createQrisFile(records.branch.qris),
    };
  }
  const receiptUrl = formatReceiptUrl(baseUrl, link.businessId, records.order);
  return { page: await renderReceiptPage(records, { baseUrl, receiptUrl, now: new Date() }) };
}

function resolveError(error) {
  logger.error("the web function could not resolve request.path", error);
  return { status: 500, page: renderErrorPage() };
}

/** Serves web receipts, the privacy policy and the account deletion page. */
export const web = onRequest(async (request, response) => {
  response.set(HEADERS);
  if (!["GET", "HEAD"].includes(request.method)) {
    response.set("Allow", "GET, HEAD").sendStatus(405);
    return;
  }
  const {
    status = 200,
    page,
    fileName,
    file,
  } = await resolvePath(request.path).catch(resolveError);
  if (file) {
    response.attachment(fileName).send(file);
    return;
  }
  response.status(status).type("html").vary("Accept-Encoding");
  if (request.acceptsEncodings("gzip"))
    response.set("Content-Encoding", "gzip").send(gzipSync(page));
  else response.send(page);
});
