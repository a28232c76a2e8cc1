import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";
import DiscardSheet from "./DiscardSheet.js";

/** Asks before navigation removes a screen that has unsaved changes. */
export default function DiscardGuard({ hasUnsavedChanges, onDiscard }) {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const blockedActionRef = useRef(null);

  const setBlockedAction = useCallback((action) => {
    blockedActionRef.current = action;
    setIsConfirming(action !== null);
  }, []);

  const resumeNavigation = useCallback(() => {
    const action = blockedActionRef.current;
    if (!action) return;
    setBlockedAction(null);
    navigation.dispatch(action);
  }, [navigation, setBlockedAction]);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  // A save or a deletion navigates before its result renders. That action resumes when the changes
  // are saved, or when the deleted record's form unmounts.
  useEffect(
    () => (hasUnsavedChanges ? resumeNavigation : undefined),
    [hasUnsavedChanges, resumeNavigation],
  );

  function discardChanges() {
    onDiscard?.();
    resumeNavigation();
  }

  if (!isConfirming || !hasUnsavedChanges) return null;
  return <DiscardSheet onDiscard={discardChanges} onClose={() => setBlockedAction(null)} />;
}
