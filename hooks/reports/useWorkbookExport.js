import { useEffect, useRef, useState } from "react";
import { createWorkbook, planWorkbook } from "../../data/reports/workbook.js";
import { isUnexpectedError } from "../../domain/account/errorReport.js";
import { useClient } from "../useClient.js";
import { blockTaps } from "../useDoubleTapGuard.js";
import { useErrorReporter } from "../useErrorReporter.js";

const IDLE_STATE = { input: null, parts: null, files: [], isRunning: false, error: null };

/**
 * Builds the files of an export in sequence. `parts` is null until the server has planned them, and
 * `files` holds the base64 content of the finished ones. `resumeExport` continues after an `error`.
 */
export function useWorkbookExport() {
  const client = useClient();
  const reportError = useErrorReporter();
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function resetExport() {
    controllerRef.current?.abort();
    setState(IDLE_STATE);
  }

  async function runExport(initialState) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const { input } = initialState;
    let { files } = initialState;

    function updateState(changes) {
      if (!signal.aborted) setState((previous) => ({ ...previous, ...changes }));
    }

    blockTaps();
    setState({ ...initialState, isRunning: true, error: null });
    try {
      const parts = initialState.parts ?? (await planWorkbook(client, input)).parts;
      updateState({ parts });
      for (const part of parts.slice(files.length)) {
        if (signal.aborted) return;
        const { base64 } = await createWorkbook(client, { ...input, part });
        files = [...files, base64];
        updateState({ files });
      }
      updateState({ isRunning: false });
    } catch (error) {
      if (isUnexpectedError(error)) {
        reportError(error, { source: "mutation", sourceName: createWorkbook.name });
      }
      // An export saves nothing, so the error's `mayHaveCommitted` does not apply.
      updateState({ isRunning: false, error: { code: error.code } });
    }
  }

  return {
    ...state,
    startExport: (input) => runExport({ ...IDLE_STATE, input }),
    resumeExport: () => runExport(state),
    resetExport,
  };
}
