import { getDocsFromServer } from "firebase/firestore";
import { queryExpenses } from "../../data/expenses/queries.js";
import * as commands from "../../data/wages/commands.js";
import { queryMonthPayslips, queryOwnPayslips, queryWorkDays } from "../../data/wages/queries.js";
import { rebuildSummaries } from "../../functions/src/reports/rebuildSummaries.js";
import { expectRejection } from "../support/errors.js";
import { listFieldValues } from "../support/queries.js";
import {
  createActors,
  describeDocumentAccess,
  expectDenied,
  getAs,
  setAs,
} from "../support/rules.js";
import { addAdvance, createPaymentInput, readDraft, seedFullMonth } from "../support/wages.js";

let business;
let actors;

beforeAll(async () => {
  ({ business, actors } = await createActors());
  await seedFullMonth(business, actors.operator);
  await addAdvance(business, actors.operator, 200000);
  await rebuildSummaries(business.id);
  const draft = await readDraft(actors.owner, actors.operator);
  await commands.payPayslip(actors.owner, { ...createPaymentInput(draft), saveId: "november" });
  await rebuildSummaries(business.id);
  await business.seed("wageAccounts/wati", { recheckDates: [] });
});

describeDocumentAccess("payslips/november", ["owner", "operator"], () => ({ business, actors }));
describeDocumentAccess("wageSettings/pieceRates", ["owner"], () => ({ business, actors }));
describeDocumentAccess("wageAccounts/wati", ["owner"], () => ({ business, actors }));

describe("a cashier", () => {
  test.each(Object.entries(commands))("cannot call %s for a colleague", async (_, command) => {
    const input = { staffId: actors.operator.userId, month: "2025-11" };

    await expectRejection(command(actors.cashier, input), "access/role");
  });

  test.each(["expenses/november", "saves/november"])("cannot read a payslip's %s", async (path) => {
    await expectDenied(getAs(actors.cashier, `${business.path}/${path}`));
  });

  test("does not see an advance among the branch's expenses", async () => {
    const params = { branchId: "tebet", period: "2025-11", timeZones: ["WIB"] };

    expect(await listFieldValues(queryExpenses(actors.owner, params), "amountIdr")).toEqual([
      200000,
    ]);
    expect(await listFieldValues(queryExpenses(actors.cashier, params), "amountIdr")).toEqual([]);
  });

  test("cannot read any summary that holds a salary or a colleague's work", async () => {
    const summaries = (await business.list("summaries")).filter(({ totals }) =>
      /salary|ironing/.test(JSON.stringify(totals)),
    );

    expect(new Set(summaries.map(({ kind }) => kind))).toEqual(
      new Set(["month", "privateDay", "workDay", "workYear"]),
    );
    await Promise.all(
      summaries.map(({ id }) =>
        expectDenied(getAs(actors.cashier, `${business.path}/summaries/${id}`)),
      ),
    );
  });

  test.each([
    ["the month's payslips", queryMonthPayslips],
    ["a colleague's work", queryWorkDays],
  ])("cannot list %s", async (_, buildQuery) => {
    const params = { staffId: actors.operator.userId, month: "2025-11" };

    await expectDenied(getDocsFromServer(buildQuery(actors.cashier, params)));
  });

  test("cannot create their own wage account", async () => {
    const { cashier } = actors;

    await expectDenied(
      setAs(cashier, `${business.path}/wageAccounts/${cashier.userId}`, {
        base: { kind: "daily", amountIdr: 1 },
      }),
    );
  });
});

test("staff list their own payslips and work", async () => {
  const { operator } = actors;
  const workQuery = queryWorkDays(operator, { staffId: operator.userId, month: "2025-11" });

  expect(await listFieldValues(queryOwnPayslips(operator), "netIdr")).toEqual([2262500]);
  expect(await listFieldValues(workQuery, "period")).toEqual(["2025-11-10"]);
});
