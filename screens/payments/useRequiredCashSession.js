import { useState } from "react";
import { useOwnCashSession } from "../../hooks/useMoneyRecords.js";
import CashSessionPrompt from "../cash/CashSessionPrompt.js";

/**
 * `runInSession(action)` calls `action(sessionId)` with the user's open session in `branchId`.
 * Without one it shows `prompt`, which the caller renders inside its own sheet.
 */
export function useRequiredCashSession(branchId) {
  const { data: cashSession, isLoading } = useOwnCashSession();
  const [isPrompting, setIsPrompting] = useState(false);
  // The prompt reports a new session before the listener does.
  const [openedSession, setOpenedSession] = useState(null);
  const sessionId = [cashSession, openedSession].find(
    (session) => session?.branchId === branchId,
  )?.id;

  function runInSession(action) {
    if (sessionId) action(sessionId);
    else setIsPrompting(true);
  }

  function handleOpened(id) {
    setOpenedSession({ id, branchId });
    setIsPrompting(false);
  }

  const prompt = isPrompting && (
    <CashSessionPrompt
      branchId={branchId}
      onOpened={handleOpened}
      onClose={() => setIsPrompting(false)}
    />
  );

  return { isLoading, runInSession, prompt };
}
