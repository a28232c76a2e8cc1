import { saveBusinessProfile } from "../../data/account/business.js";
import { savePricingSettings } from "../../data/account/pricingSettings.js";
import { saveBranch } from "../../data/branches/branches.js";
import {
  endDuesPlan,
  saveCommunity,
  saveCommunityMember,
  saveDuesPlan,
  saveDuesReminderTemplate,
} from "../../data/community/commands.js";
import { updateCustomer } from "../../data/customers/commands.js";
import { savePointsRate } from "../../data/loyalty/pointsRate.js";
import { deleteReward, saveReward } from "../../data/loyalty/rewards.js";
import { saveMessageTemplate } from "../../data/messages/messages.js";
import { saveReceiptSettings } from "../../data/receipts/receiptSettings.js";
import { savePieceRates, saveWageBase } from "../../data/wages/commands.js";
import { DEFAULT_TEMPLATES } from "../../domain/messages/message.js";
import { DEFAULT_RECEIPT_SETTINGS } from "../../domain/receipts/settings.js";
import { createTestBusiness } from "../support/business.js";
import { createTestCommunity } from "../support/community.js";
import { readDocument } from "../support/database.js";
import { expectRejection } from "../support/errors.js";
import { addCustomer } from "../support/trading.js";

const BRANCH = { branchId: "tebet", codePrefix: "TBT", timeZone: "WIB", address: "Jl. Tebet" };
const REWARD = { rewardId: "bag", name: "Tas laundry", costPoints: 3500 };

let business;

beforeEach(async () => {
  business = await createTestBusiness();
  await addCustomer(business.owner, { customerId: "rina" });
  await saveReward(business.owner, REWARD);
});

describe.each([
  ["rounding", savePricingSettings, "", { mode: "down" }, "stepIdr", [100, 500]],
  ["points rate", savePointsRate, "", {}, "pointsPerIdr", [0.1, 0.5]],
  ["business profile", saveBusinessProfile, "", { name: "Melati" }, "city", ["Bogor", "Solo"]],
  ["branch", saveBranch, "branches/tebet", BRANCH, "name", ["Tebet Barat", "Tebet Timur"]],
  ["reward", saveReward, "rewards/bag", REWARD, "costPoints", [1000, 2000]],
  ["customer", updateCustomer, "customers/rina", { customerId: "rina" }, "name", ["Rini", "Rani"]],
])("the %s form", (_, command, path, input, field, [firstValue, secondValue]) => {
  let expectedRecord;

  function saveValue(value) {
    return command(business.owner, { ...input, [field]: value, expectedRecord });
  }

  beforeEach(async () => {
    expectedRecord = await business.read(path);
    await saveValue(firstValue);
  });

  test("is rejected after another device's change", async () => {
    const record = await business.read(path);

    await expect(saveValue(secondValue)).rejects.toMatchObject({
      code: "save/record-changed",
      details: { record },
    });
  });

  test("can repeat its own save", async () => {
    await expect(saveValue(firstValue)).resolves.toBeUndefined();
  });
});

test("an open form does not restore a deleted reward", async () => {
  const expectedRecord = await business.read("rewards/bag");
  await deleteReward(business.owner, REWARD);

  await expectRejection(
    saveReward(business.owner, { ...REWARD, expectedRecord }),
    "points/reward-not-found",
  );
});

/** Saves `firstValue` twice, and returns the error of a save of `secondValue` from the same form. */
async function getConflictError(saveValue, [firstValue, secondValue]) {
  await saveValue(firstValue);
  await saveValue(firstValue);
  return saveValue(secondValue).catch((error) => error);
}

test.each([
  [
    "receipt text",
    saveReceiptSettings,
    DEFAULT_RECEIPT_SETTINGS,
    [
      { header: "Buka 24 jam", footer: "" },
      { header: "", footer: "Salam" },
    ],
  ],
  [
    "message template",
    (client, input) => saveMessageTemplate(client, { ...input, kind: "ready" }),
    { template: DEFAULT_TEMPLATES.ready },
    [{ template: "Siap." }, { template: "Selesai." }],
  ],
  [
    "wage base",
    (client, input) => saveWageBase(client, { ...input, staffId: client.userId }),
    { kind: "monthly", amountIdr: 0 },
    [
      { kind: "daily", amountIdr: 50000 },
      { kind: "monthly", amountIdr: 2000000 },
    ],
  ],
  [
    "piece rate",
    (client, { expectedRecord, ...ratesIdr }) =>
      savePieceRates(client, { ratesIdr, expectedRecord }),
    {},
    [{ ironing_kg: 1000 }, { ironing_kg: 0, ironing_pcs: 2000 }],
  ],
])(
  "the %s form does not overwrite another device's first save",
  async (_, command, expectedRecord, values) => {
    const saveValue = (fields) => command(business.owner, { ...fields, expectedRecord });

    expect(await getConflictError(saveValue, values)).toMatchObject({
      code: "save/record-changed",
      details: { record: values[0] },
    });
  },
);

test("the piece rate forms of two tasks do not conflict", async () => {
  await savePieceRates(business.owner, { ratesIdr: { ironing_kg: 1000 }, expectedRecord: {} });
  await savePieceRates(business.owner, { ratesIdr: { delivery: 4000 }, expectedRecord: {} });

  expect((await business.read("wageSettings/pieceRates")).ratesIdr).toEqual({
    ironing_kg: 1000,
    delivery: 4000,
  });
});

describe("a community's", () => {
  let community;

  beforeEach(async () => {
    community = await createTestCommunity();
  });

  /** Returns a function that saves `fields` from a form that has opened the record at `path`. */
  async function openForm(command, path = "") {
    const expectedRecord = await readDocument(community.path + path);
    const input = { ...expectedRecord, ...expectedRecord.duesPlan, memberId: expectedRecord.id };
    return (fields) =>
      command(community.manager, {
        ...input,
        ...fields,
        communityId: community.id,
        expectedRecord,
      });
  }

  test.each([
    ["profile", saveCommunity, "", "city", ["Bogor", "Solo"]],
    ["member", saveCommunityMember, "/memberAccounts/cemara", "ownerName", ["Rini", "Rani"]],
    ["dues plan", saveDuesPlan, "", "amountIdr", [60000, 70000]],
    ["reminder", saveDuesReminderTemplate, "", "reminderTemplate", ["Mohon bayar.", "Halo."]],
  ])(
    "%s form is rejected after another device's change",
    async (_, command, path, field, values) => {
      const saveForm = await openForm(command, path);

      expect(await getConflictError((value) => saveForm({ [field]: value }), values)).toMatchObject(
        { code: "save/record-changed" },
      );
    },
  );

  test("member form does not restore a member that a merge has deleted", async () => {
    const saveForm = await openForm(saveCommunityMember, "/memberAccounts/cemara");

    await expectRejection(saveForm({ memberId: "merged" }), "community/not-found");
  });

  test("dues plan form does not restart a plan that has ended", async () => {
    const saveForm = await openForm(saveDuesPlan);
    await endDuesPlan(community.manager, { communityId: community.id });

    await expectRejection(saveForm({ amountIdr: 60000 }), "save/record-changed");
  });
});
