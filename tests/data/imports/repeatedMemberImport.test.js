import { recordDuesPayment } from "../../../data/community/commands.js";
import { shiftPeriod } from "../../../domain/businessDate.js";
import { createId } from "../../support/clients.js";
import { createTestCommunity, CURRENT_PERIOD } from "../../support/community.js";
import { importFile, previewFile } from "../../support/imports.js";

// One past month and two future ones, also when the month changes during a test.
const HEADER = ["Nama", ...[-2, 2, 3].map((offset) => shiftPeriod(CURRENT_PERIOD, offset))].join(
  ";",
);

let community;

beforeEach(async () => {
  community = await createTestCommunity();
});

function createFile(...rows) {
  return { kind: "members", communityId: community.id, lines: [HEADER, ...rows] };
}

function addRow(row) {
  return importFile(community.manager, { ...createFile(row), resolutions: { 2: "add" } });
}

async function readMissingTotals(row) {
  const { matches } = await previewFile(community.manager, createFile(row));
  return matches[0].missingTotals;
}

function addCredit(amountIdr) {
  return recordDuesPayment(community.manager, {
    communityId: community.id,
    saveId: createId(),
    memberId: "cemara",
    amountIdr,
    method: "cash",
    note: "",
    billIds: [],
  });
}

test.each([50000, 20000])(
  "a prepaid month is not offered again after its credit of %i settled imported arrears",
  async (creditIdr) => {
    await addCredit(creditIdr);
    await addRow("Cemara Wash;;50000;");

    expect(await readMissingTotals("Cemara Wash;;50000;")).toEqual({});
  },
);

test("a skipped prepaid month is not offered after its credit is spent", async () => {
  await addCredit(50000);
  await importFile(community.manager, createFile("Cemara Wash;;50000;", "Soka Laundry;;;"));
  await addRow("Cemara Wash;;;");

  expect(await readMissingTotals("Cemara Wash;;50000;")).toEqual({});
});

test.each([
  ["spent", ""],
  ["unspent", "50000"],
])("a further prepaid month is offered in full while the credit is %s", async (_, pastCell) => {
  await addCredit(50000);
  await addRow(`Cemara Wash;${pastCell};50000;`);

  expect(await readMissingTotals(`Cemara Wash;${pastCell};50000;50000`)).toEqual({
    paidIdr: 50000,
  });
});
