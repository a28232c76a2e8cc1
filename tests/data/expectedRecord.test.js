import { saveBusinessProfile } from "../../data/account/business.js";
import { savePricingSettings } from "../../data/account/pricingSettings.js";
import { saveBranch } from "../../data/branches/branches.js";
import { updateCustomer } from "../../data/customers/commands.js";
import { savePointsRate } from "../../data/loyalty/pointsRate.js";
import { deleteReward, saveReward } from "../../data/loyalty/rewards.js";
import { createTestBusiness } from "../support/business.js";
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
    await expect(saveValue(secondValue)).rejects.toMatchObject({
      code: "save/record-changed",
      details: { record: await business.read(path) },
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
