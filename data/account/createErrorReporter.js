import { callOperation } from "../callOperation.js";

export function reportError(client, report) {
  return callOperation(client, "account", "reportError", report);
}

/** Returns the adapter that sends error reports to the server's log, each one once a launch. */
export function createErrorReporter(firebase, appVersion) {
  const sentReports = new Set();

  return {
    /** Never rejects. The server accepts reports only from a signed-in user. */
    async sendReport(report) {
      const reportJson = JSON.stringify(report);
      if (!firebase.auth.currentUser || sentReports.has(reportJson)) return;
      sentReports.add(reportJson);
      try {
        await reportError(firebase, { ...report, appVersion });
      } catch (error) {
        if (error.code === "network/unreachable") sentReports.delete(reportJson);
        console.warn(`reportError failed with code ${error.code}`);
      }
    },
  };
}
