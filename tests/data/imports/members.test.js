import { recordDuesPayment } from "../../../data/community/commands.js";
import { shiftPeriod } from "../../../domain/businessDate.js";
import { createId } from "../../support/clients.js";
import {
  createTestCommunity,
  CURRENT_PERIOD,
  TWO_OVERDUE_MONTHS,
} from "../../support/community.js";
import { completeUndo, importFile, previewFile } from "../../support/imports.js";

const LINES = [
  "Nama;Nov 2025;Des 2025;Jan 2026",
  "Soka Laundry;50000;20000;",
  "Cemara Wash;50000;;50000",
];

let community;
let file;

beforeEach(async () => {
  community = await createTestCommunity(TWO_OVERDUE_MONTHS);
  file = { kind: "members", communityId: community.id, lines: LINES };
});

function readRecords() {
  const collectionNames = ["memberAccounts", "members", "bills", "payments", "billingRuns"];
  return Promise.all(collectionNames.map(community.list));
}

function recordPayment(memberId, amountIdr) {
  return recordDuesPayment(community.manager, {
    communityId: community.id,
    saveId: createId(),
    memberId,
    amountIdr,
    method: "cash",
    note: "",
    billIds: [],
  });
}

test("fills a new member's months and their runs, and leaves the cash book as it is", async () => {
  const cashBook = await community.list("cashBook");

  const { importId } = await importFile(community.manager, file);

  expect(await community.read(`memberAccounts/${importId}-2`)).toMatchObject({
    status: "active",
    memberNumber: 4,
    joinedPeriod: "2025-11",
    balanceIdr: 80000,
    duesByPeriod: {
      "2025-11": { paidIdr: 50000 },
      "2025-12": { paidIdr: 20000 },
      "2026-01": { paidIdr: 0 },
    },
  });
  expect(await community.read("billingRuns/dues-2025-12")).toMatchObject({
    billCount: 1,
    collectedIdr: 20000,
  });
  expect(await community.list("cashBook")).toEqual(cashBook);
});

test("adds a stored member's unbilled months, and settles a billed one", async () => {
  await importFile(community.manager, { ...file, resolutions: { 3: "add" } });

  expect((await community.read("memberAccounts/cemara")).duesByPeriod).toMatchObject({
    "2025-11": { paidIdr: 50000 },
    "2025-12": { paidIdr: 0 },
    "2026-01": { paidIdr: 50000 },
  });
  expect(await previewFile(community.manager, file)).toMatchObject({
    newCount: 0,
    matches: [{ canAdd: false }, { canAdd: false }],
  });
});

test("counts a prepayment once when it is also stored as credit", async () => {
  // Two overdue months leave a credit of 70000.
  await recordPayment("cemara", 170000);
  const periods = [1, 2].map((offset) => shiftPeriod(CURRENT_PERIOD, offset));
  const prepaidFile = { ...file, lines: [`Nama;${periods.join(";")}`, "Cemara Wash;50000;50000"] };

  await importFile(community.manager, { ...prepaidFile, resolutions: { 2: "add" } });

  const account = await community.read("memberAccounts/cemara");
  expect(account).toMatchObject({ creditIdr: 50000, balanceIdr: 0 });
  expect(periods.map((period) => account.duesByPeriod[period]?.paidIdr)).toEqual([
    50000,
    undefined,
  ]);
  expect((await previewFile(community.manager, prepaidFile)).matches).toMatchObject([
    { canAdd: false },
  ]);
});

test("an undo restores every record and total", async () => {
  const [records, overview] = await Promise.all([
    readRecords(),
    community.read("overviews/current"),
  ]);
  const request = await importFile(community.manager, { ...file, resolutions: { 3: "add" } });

  await completeUndo(community.manager, request);

  expect(await readRecords()).toEqual(records);
  expect(await community.read("overviews/current")).toEqual({ ...overview, lastMemberNumber: 4 });
});

test("an undo keeps a member who has paid since", async () => {
  const request = await importFile(community.manager, file);
  const memberId = `${request.importId}-2`;
  await recordPayment(memberId, 30000);

  await completeUndo(community.manager, request);

  expect(await community.read(`memberAccounts/${memberId}`)).toMatchObject({ balanceIdr: 50000 });
});

test("denies a member who is not an admin", async () => {
  await expect(previewFile(community.member, file)).rejects.toMatchObject({
    code: "access/not-admin",
  });
});
