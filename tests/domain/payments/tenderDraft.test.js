import {
  BLANK_TENDER_DRAFT,
  evaluateTenderDraft,
  splitTenderDraft,
} from "../../../domain/payments/tenderDraft.js";

function evaluateSplit(texts) {
  const draft = splitTenderDraft(BLANK_TENDER_DRAFT);
  return evaluateTenderDraft({ ...draft, splitTexts: { ...draft.splitTexts, ...texts } }, 24500);
}

test("an amount that was not typed is the balance", () => {
  expect(evaluateTenderDraft(BLANK_TENDER_DRAFT, 14500)).toMatchObject({
    tenders: [{ method: "cash", tenderedIdr: 14500 }],
    typedIdr: 0,
  });
});

test("a split keeps the typed amount, and its cash is the remainder", () => {
  const draft = splitTenderDraft({ ...BLANK_TENDER_DRAFT, method: "qris", amountText: "10.000" });

  expect(evaluateTenderDraft(draft, 24500).tenders).toEqual([
    { method: "cash", tenderedIdr: 14500 },
    { method: "qris", tenderedIdr: 10000 },
  ]);
});

test("two non-cash methods that cover the balance need no cash", () => {
  expect(evaluateSplit({ qris: "20.000", transfer: "4.500" }).tenders).toHaveLength(2);
});

test.each([
  [{ qris: "20.000", transfer: "5.000" }, "payment/exceeds-balance"],
  [{ qris: "24.500", cash: "5.000" }, "payment/cash-not-needed"],
])("the split %j is rejected", (texts, code) => {
  expect(evaluateSplit(texts)).toMatchObject({ payment: undefined, error: { code } });
});

test("an invalid amount blocks the payment, and is not counted as cash", () => {
  const { payment, fieldErrors } = evaluateSplit({ qris: "10.000,5" });

  expect(payment).toBeUndefined();
  expect(Object.keys(fieldErrors)).toEqual(["qris"]);
});

test("an invalid amount counts as typed", () => {
  expect(evaluateSplit({ qris: "10.000,5" }).hasTypedAmount).toBe(true);
});

test("a blank amount is required", () => {
  const { fieldErrors } = evaluateTenderDraft({ ...BLANK_TENDER_DRAFT, amountText: "" }, 24500);

  expect(fieldErrors).toEqual({ cash: { code: "field/required" } });
});
