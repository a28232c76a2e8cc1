import { useEffect, useRef, useState } from "react";
import { useOwnCashSession } from "../../hooks/cash/useCashSessions.js";
import { useStableCallback } from "../../hooks/useStableCallback.js";
import CashSessionPrompt from "../cash/CashSessionPrompt.js";

/**
 * `runInSession(action)` calls `action(sessionId)` with the user's open session in `branchId`, once
 * that has loaded. Without one it shows `prompt`, which the caller renders inside its own sheet.
 */
export function useRequiredCashSession(branchId) {
  const { data: cashSession, isLoading } = useOwnCashSession();
  const [isPrompting, setIsPrompting] = useState(false);
  // The prompt reports a new session before the listener does.
  const [openedSession, setOpenedSession] = useState(null);
  const deferredActionRef = useRef(null);
  const sessionId = [cashSession, openedSession].find(
    (session) => session?.branchId === branchId,
  )?.id;

  // After a lost response, only the listener reports the new session.
  if (isPrompting && sessionId) setIsPrompting(false);
  // The listener also reports when that session closes.
  if (openedSession && openedSession.id === cashSession?.id) setOpenedSession(null);

  const runInSession = useStableCallback((action) => {
    deferredActionRef.current = null;
    if (sessionId) action(sessionId);
    else if (isLoading) deferredActionRef.current = action;
    else setIsPrompting(true);
  });

  useEffect(() => {
    if (!isLoading && deferredActionRef.current) runInSession(deferredActionRef.current);
  }, [isLoading, runInSession]);

  const prompt = isPrompting && (
    <CashSessionPrompt
      branchId={branchId}
      onOpened={(id) => setOpenedSession({ id, branchId })}
      onClose={() => setIsPrompting(false)}
    />
  );

  return { isLoading, runInSession, prompt };
}
