import { useCallback } from "react";
import { createErrorReport } from "../domain/account/errorReport.js";
import { useDevice } from "./useDevice.js";

/** Returns `reportError(error, { source, sourceName, componentStack })`. */
export function useErrorReporter() {
  const { errorReporter } = useDevice();
  return useCallback(
    (error, context) => errorReporter.sendReport(createErrorReport(error, context)),
    [errorReporter],
  );
}
