import { createTestPage } from "../../domain/receipts/testPage.js";
import { usePreferenceStore } from "../../hooks/usePreferenceStore.js";
import { useSession } from "../../hooks/useSession.js";

/** Returns the active branch's test page, or undefined while `settings` is. */
export function useTestPage(settings) {
  const { business, activeBranch } = useSession();
  const { paperWidthMm } = usePreferenceStore();
  return settings && createTestPage({ business, branch: activeBranch, settings, paperWidthMm });
}
