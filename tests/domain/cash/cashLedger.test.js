import { mergeLedgerPages } from "../../../domain/cash/cashLedger.js";

function createPage(timeField, times, hasMore = false) {
  return { hasMore, data: times.map((time) => ({ id: time, [timeField]: new Date(time) })) };
}

function listEntryIds(pagesByType) {
  return mergeLedgerPages(pagesByType).map(({ id }) => id);
}

test("interleaves payments, expenses and movements, newest first", () => {
  const entryIds = listEntryIds({
    payment: createPage("createdAt", [4, 1]),
    expense: createPage("date", [2]),
    movement: createPage("createdAt", [3]),
  });

  expect(entryIds).toEqual(["payment-4", "movement-3", "expense-2", "payment-1"]);
});

test("omits entries older than the end of a partly loaded source", () => {
  const entryIds = listEntryIds({
    payment: createPage("createdAt", [9, 7], true),
    expense: createPage("date", [8, 2], true),
    movement: createPage("createdAt", [6]),
  });

  expect(entryIds).toEqual(["payment-9", "expense-8", "payment-7"]);
});
