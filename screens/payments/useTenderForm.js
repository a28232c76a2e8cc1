import { useState } from "react";
import {
  BLANK_TENDER_DRAFT,
  evaluateTenderDraft,
  splitTenderDraft,
} from "../../domain/payments/tenderDraft.js";

/**
 * The state of TenderFields for `balanceIdr`, with the result of `evaluateTenderDraft`.
 * `validateTenders()` shows the fields' errors, and returns whether `tenders` can be saved.
 */
export function useTenderForm(balanceIdr) {
  const [draft, setDraft] = useState(BLANK_TENDER_DRAFT);
  const [isValidated, setIsValidated] = useState(false);
  const { fieldErrors, ...result } = evaluateTenderDraft(draft, balanceIdr);

  function selectMethod(method) {
    // Only cash gives change.
    const exceedsBalance = method !== "cash" && !draft.keepsSurplus && result.typedIdr > balanceIdr;
    setDraft({ ...draft, method, amountText: exceedsBalance ? null : draft.amountText });
  }

  function setAmountText(method, text) {
    if (draft.splitTexts)
      setDraft({ ...draft, splitTexts: { ...draft.splitTexts, [method]: text } });
    else setDraft({ ...draft, amountText: text });
  }

  function validateTenders() {
    setIsValidated(true);
    return Boolean(result.payment);
  }

  return {
    ...result,
    balanceIdr,
    method: draft.method,
    isSplit: draft.splitTexts !== null,
    keepsSurplus: draft.keepsSurplus,
    fieldErrors: isValidated ? fieldErrors : {},
    selectMethod,
    setAmountText,
    startSplit: () => setDraft(splitTenderDraft(draft)),
    endSplit: () => setDraft({ ...draft, splitTexts: null }),
    setKeepsSurplus: (keepsSurplus) => setDraft({ ...draft, keepsSurplus }),
    validateTenders,
  };
}
