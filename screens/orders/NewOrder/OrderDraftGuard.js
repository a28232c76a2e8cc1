import { useLayoutEffect } from "react";
import { useFormState, useWatch } from "react-hook-form";
import DiscardGuard from "../../../components/DiscardGuard.js";
import { useOrderDraftStore } from "../../../hooks/orders/useOrderDraftStore.js";
import { useClient } from "../../../hooks/useClient.js";
import { usePackageUse } from "../../prepaid/order/PackageUseProvider.js";

/**
 * Stores the unsaved order for its author, and asks before they leave it. It is a separate
 * subscriber, so that a keystroke does not re-render the whole form.
 */
export default function OrderDraftGuard({
  control,
  customer,
  branchId,
  options,
  isChanged,
  isSubmitted,
}) {
  const client = useClient();
  const draftStore = useOrderDraftStore();
  const { usePackages } = usePackageUse();
  const values = useWatch({ control });
  const { isDirty } = useFormState({ control });
  const hasUnsavedChanges = (isDirty || isChanged) && !isSubmitted;

  // A passive effect could run after the tap that erases the draft, and store it again.
  useLayoutEffect(() => {
    const draft = { customer, branchId, options, usePackages, values };
    draftStore.setDraft(client, hasUnsavedChanges ? draft : null);
  }, [draftStore, client, hasUnsavedChanges, customer, branchId, options, usePackages, values]);

  return (
    <DiscardGuard
      hasUnsavedChanges={hasUnsavedChanges}
      onDiscard={() => draftStore.setDraft(client, null)}
    />
  );
}
