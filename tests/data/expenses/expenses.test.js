import { saveExpenseCategory } from "../../../data/expenses/commands.js";
import { queryExpenses } from "../../../data/expenses/queries.js";
import { getBusinessMonth } from "../../../domain/businessDate.js";
import { calculateSummaries } from "../../../domain/reports/calculateSummaries.js";
import { createTestBusiness, TEBET } from "../../support/business.js";
import { readDocument } from "../../support/database.js";
import { expectRejection } from "../../support/errors.js";
import { addExpense } from "../../support/expenses.js";
import { listFieldValues } from "../../support/queries.js";

let business;
let cashier;

beforeEach(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
});

async function listSummaries() {
  const expenses = await business.list("expenses");
  return calculateSummaries({ branches: [TEBET], transfers: [], expenses });
}

test("an expense that was paid on 31 January and typed later counts in January", async () => {
  await addExpense(business.owner, { amountIdr: 350000, earlierDate: "2026-01-31" });

  expect(await listSummaries()).toMatchObject([
    { period: "2026-01", totals: { expensesIdr: 350000 } },
    { period: "2026-01-31", totals: { expensesIdr: 350000 } },
  ]);
});

describe("a salary that the owner pays", () => {
  beforeEach(() => addExpense(business.owner, { category: "salary", amountIdr: 2000000 }));

  test("is in no day summary", async () => {
    expect((await listSummaries()).map(({ kind }) => kind)).toEqual(["month", "privateDay"]);
  });

  test("is listed for the owner only", async () => {
    const params = {
      branchId: "tebet",
      period: getBusinessMonth(new Date(), "WIB"),
      timeZones: ["WIB"],
    };

    expect(await listFieldValues(queryExpenses(business.owner, params), "amountIdr")).toEqual([
      2000000,
    ]);
    expect(await listFieldValues(queryExpenses(cashier, params), "amountIdr")).toEqual([]);
  });
});

describe("the owner's category", () => {
  const category = { categoryId: "ads", name: "Iklan" };

  beforeEach(() => saveExpenseCategory(business.owner, category));

  test("takes a cashier's expense", async () => {
    await addExpense(cashier, { category: "ads" });

    expect(await business.list("expenses")).toMatchObject([{ category: "ads" }]);
  });

  test("is renamed and archived under its id", async () => {
    await saveExpenseCategory(business.owner, { ...category, name: "Promosi", isArchived: true });

    expect((await readDocument(business.path)).expenseCategories).toEqual({
      ads: { name: "Promosi", isArchived: true },
    });
  });

  test("has a unique name", async () => {
    await expectRejection(
      saveExpenseCategory(business.owner, { categoryId: "second", name: " iklan" }),
      "expense-category/duplicate",
    );
  });

  test("cannot be changed by a cashier", async () => {
    await expectRejection(saveExpenseCategory(cashier, category), "access/role");
  });
});
