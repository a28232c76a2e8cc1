import { serverTimestamp } from "firebase/firestore";
import { deleteReward, saveReward } from "../../data/loyalty/rewards.js";
import {
  createActors,
  deleteAs,
  expectAllowed,
  expectDenied,
  listActorsExcept,
  listAs,
  setAs,
  updateAs,
} from "../support/rules.js";

const READERS = ["owner", "cashier", "operator", "driver", "otherBranchCashier"];
const REWARD = { name: "Tas laundry", costPoints: 3500, discountIdr: 0 };

let business;
let actors;
let rewardsPath;

beforeAll(async () => {
  ({ business, actors } = await createActors());
  rewardsPath = `${business.path}/rewards`;
  await saveReward(actors.owner, { ...REWARD, rewardId: "bag" });
});

test.each(READERS)("%s lists rewards", async (name) => {
  await expectAllowed(listAs(actors[name], rewardsPath));
});

test.each(listActorsExcept(...READERS))("%s cannot list rewards", async (name) => {
  await expectDenied(listAs(actors[name], rewardsPath));
});

test("the owner edits a reward", async () => {
  await saveReward(actors.owner, { ...REWARD, rewardId: "bag", costPoints: "4.000" });

  expect((await business.read("rewards/bag")).costPoints).toBe(4000);
});

test("the owner deletes a reward", async () => {
  await saveReward(actors.owner, { ...REWARD, rewardId: "temporary" });

  await deleteReward(actors.owner, { rewardId: "temporary" });

  expect(await business.read("rewards/temporary")).toBeNull();
});

describe.each(listActorsExcept("owner"))("%s", (name) => {
  test("cannot create a reward", async () => {
    const fields = { ...REWARD, businessId: business.id, createdAt: serverTimestamp() };

    await expectDenied(setAs(actors[name], `${rewardsPath}/new`, fields));
  });

  test("cannot edit a reward", async () => {
    await expectDenied(updateAs(actors[name], `${rewardsPath}/bag`, { costPoints: 1 }));
  });

  test("cannot delete a reward", async () => {
    await expectDenied(deleteAs(actors[name], `${rewardsPath}/bag`));
  });
});

test.each([
  { costPoints: 0 },
  { costPoints: 1.5 },
  { costPoints: 10000001 },
  { discountIdr: -1 },
  { name: "" },
  { businessId: "other" },
  { createdAt: new Date(0) },
  { extra: true },
])("the owner cannot write %j", async (fields) => {
  await expectDenied(updateAs(actors.owner, `${rewardsPath}/bag`, fields));
});
