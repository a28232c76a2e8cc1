import { useRef, useState } from "react";
import { isUnexpectedError } from "../domain/account/errorReport.js";
import { useHasCachedResult } from "./useCacheScope.js";
import { useClient } from "./useClient.js";
import { useDevice } from "./useDevice.js";
import { blockTaps } from "./useDoubleTapGuard.js";
import { useErrorReporter } from "./useErrorReporter.js";
import { useIsOnline } from "./useIsOnline.js";
import { showToast } from "./useToastStore.js";

const IDLE_STATE = { isPending: false, isSuccess: false, error: null };

/**
 * Wraps `save(client, input)`. Returns `{ run, reset, isPending, isSuccess, isDisabled, error }`.
 * `run(input)` never rejects, and ignores a call made while another is pending. On success it shows
 * `successMessage` and calls `onSuccess(result, input)`; on failure, `onError(error, input)`.
 * It reports an unexpected error under `sourceName`. `isDisabled` is true while offline, and while
 * the screen shows an offline copy.
 */
export function useMutation(
  save,
  { sourceName = save.name, successMessage, onSuccess, onError } = {},
) {
  const client = useClient();
  const isOnline = useIsOnline();
  const hasCachedResult = useHasCachedResult();
  const { haptics } = useDevice();
  const reportError = useErrorReporter();
  const [state, setState] = useState(IDLE_STATE);
  // A second tap can arrive before the pending state renders.
  const isRunningRef = useRef(false);

  async function run(input) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    // A fast save can put another control under the finger before a second tap.
    blockTaps();
    setState({ ...IDLE_STATE, isPending: true });
    let result;
    try {
      result = await save(client, input);
    } catch (error) {
      setState({ ...IDLE_STATE, error });
      haptics.notifyError();
      if (isUnexpectedError(error)) {
        reportError(error, { source: "mutation", sourceName });
      }
      onError?.(error, input);
      return;
    } finally {
      isRunningRef.current = false;
    }
    setState({ ...IDLE_STATE, isSuccess: true });
    haptics.notifySuccess();
    if (successMessage) showToast(successMessage);
    onSuccess?.(result, input);
  }

  const isDisabled = !isOnline || hasCachedResult;
  return { ...state, isDisabled, run, reset: () => setState(IDLE_STATE) };
}
