import { useState } from "react";
import { useOwnCashSession } from "../../hooks/cash/useCashSessions.js";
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

  // After a lost response, only the listener reports the new session.
  if (isPrompting && sessionId) setIsPrompting(false);
  // The listener also reports when that session closes.
  if (openedSession && openedSession.id === cashSession?.id) setOpenedSession(null);

  function runInSession(action) {
    if (sessionId) action(sessionId);
    else setIsPrompting(true);
  }

  const prompt = isPrompting && (
    <CashSessionPrompt
      branchId={branchId}
      onOpened={(id) => setOpenedSession({ id, branchId })}
      onClose={() => setIsPrompting(false)}
    />
  );

  return { isLoading, runInSession, prompt };
}
