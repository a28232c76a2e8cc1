import { useEffect, useRef } from "react";
import Column from "../components/Column.js";
import { MINUTE_MS } from "../domain/duration.js";
import { DEFAULT_IDLE_MINUTES } from "../domain/staff/sharedDevice.js";
import { useSignOut } from "../hooks/account/useSignOut.js";
import { useDeviceCredential, useSharedDeviceStore } from "../hooks/staff/useSharedDeviceStore.js";
import { useStableCallback } from "../hooks/useStableCallback.js";

const CHECK_INTERVAL_MS = 1000;

/** On a shared device, signs the user out once `children` have had no input for its idle time. */
export default function IdleGuard({ children }) {
  const isShared = Boolean(useDeviceCredential());
  const idleMinutes = useSharedDeviceStore(
    (state) => state.roster?.idleMinutes ?? DEFAULT_IDLE_MINUTES,
  );
  const signOut = useSignOut();
  const lastInputAtMsRef = useRef(null);

  // Compares wall-clock times, because timers pause in the background and while the phone sleeps.
  const signOutIfIdle = useStableCallback(() => {
    const idleMs = Math.abs(Date.now() - lastInputAtMsRef.current);
    if (isShared && idleMs >= idleMinutes * MINUTE_MS) signOut();
  });

  useEffect(() => {
    lastInputAtMsRef.current = Date.now();
    if (!isShared) return undefined;
    const intervalId = setInterval(signOutIfIdle, CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isShared, signOutIfIdle]);

  function recordInput() {
    signOutIfIdle();
    lastInputAtMsRef.current = Date.now();
  }

  // Typing causes no touch in the app, but a text input's change event bubbles.
  return (
    <Column fill onStartShouldSetResponderCapture={recordInput} onChange={recordInput}>
      {children}
    </Column>
  );
}
