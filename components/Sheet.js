import { useState } from "react";
import DiscardSheet from "./DiscardSheet.js";
import SheetFrame from "./SheetFrame.js";

/**
 * A bottom sheet, open while mounted. Render a second sheet inside the first one's `children`, so
 * that they share one Modal. While `isBusy`, the user cannot dismiss it.
 */
export default function Sheet({
  hasUnsavedChanges = false,
  isBusy = false,
  onClose,
  children,
  ...frameProps
}) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    if (isBusy) return;
    if (hasUnsavedChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <SheetFrame onClose={requestClose} {...frameProps}>
      {children}
      {isConfirmingDiscard && (
        <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </SheetFrame>
  );
}
