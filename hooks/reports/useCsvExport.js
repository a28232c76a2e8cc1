import { useEffect, useRef, useState } from "react";
import { readExportRows } from "../../data/reports/exports.js";
import { useClient } from "../useClient.js";
import { useSharing } from "../useSharing.js";

const IDLE_STATE = { progress: null, error: null };

/**
 * Returns `{ startExport, cancelExport, progress, error }`.
 * `progress` is null unless an export is running.
 */
export function useCsvExport() {
  const client = useClient();
  const { shareCsv } = useSharing();
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelExport() {
    controllerRef.current?.abort();
    setState(IDLE_STATE);
  }

  async function startExport({ title, filter, headerRow, toRow }) {
    cancelExport();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (progress) => setState({ progress, error: null });
    onProgress({ rowCount: 0, totalCount: 0 });
    try {
      const rows = await readExportRows(client, filter, { toRow, onProgress, signal });
      if (!rows) return;
      setState(IDLE_STATE);
      await shareCsv({ title, rows: [headerRow, ...rows] });
    } catch (error) {
      if (!signal.aborted) setState({ progress: null, error });
    }
  }

  return { ...state, startExport, cancelExport };
}
