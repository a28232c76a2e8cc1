import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import DiscardSheet from "./DiscardSheet.js";

/** Asks before navigation removes a screen that has unsaved changes. */
export default function DiscardGuard({ hasUnsavedChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  // A save navigates before its success state renders; that action resumes here.
  useEffect(() => {
    if (blockedAction && !hasUnsavedChanges) navigation.dispatch(blockedAction);
  }, [blockedAction, hasUnsavedChanges, navigation]);

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  if (!blockedAction || !hasUnsavedChanges) return null;
  return <DiscardSheet onDiscard={discardChanges} onClose={() => setBlockedAction(null)} />;
}
