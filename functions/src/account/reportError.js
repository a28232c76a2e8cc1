import * as logger from "firebase-functions/logger";
import { errorReportSchema } from "../../../domain/account/errorReport.js";
import { toRecord } from "../../../domain/record.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore } from "../shared/firebase.js";

const MAX_REPORT_COUNT = 20;
const RATE_LIMIT_WINDOW_MS = 60 * 60 * 1000;

/** Counts a report of `userId`, and returns whether it is within the window's limit. */
function countReport(userId) {
  const limitReference = firestore.doc(`rateLimits/errorReports-${userId}`);
  return firestore.runTransaction(async (transaction) => {
    const rateLimit = toRecord(await transaction.get(limitReference));
    const { reportCount, expiresAt } =
      rateLimit?.expiresAt > new Date()
        ? rateLimit
        : { reportCount: 0, expiresAt: new Date(Date.now() + RATE_LIMIT_WINDOW_MS) };
    if (reportCount >= MAX_REPORT_COUNT) return false;
    transaction.set(limitReference, { reportCount: reportCount + 1, expiresAt });
    return true;
  });
}

/** Logs an unexpected error of the app. A report over the rate limit is dropped. */
export const reportError = defineOperation(
  { schema: errorReportSchema, allowsPin: true },
  async (report, { userId }) => {
    const isLogged = await countReport(userId);
    if (isLogged) logger.write({ severity: "ERROR", message: "App error", userId, ...report });
    return { isLogged };
  },
);
