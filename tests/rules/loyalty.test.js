import { serverTimestamp } from "firebase/firestore";
import { deleteReward, saveReward } from "../../data/loyalty/rewards.js";
import {
  ACTIVE_STAFF,
  createActors,
  deleteAs,
  expectAllowed,
  expectDenied,
  listActorsExcept,
  listAs,
  OVERSIZED_ID,
  setAs,
  updateAs,
} from "../support/rules.js";

const REWARD = { name: "Tas laundry", costPoints: 3500, discountIdr: 0 };

let business;
let actors;
let rewardsPath;

beforeAll(async () => {
  ({ business, actors } = await createActors());
  rewardsPath = `${business.path}/rewards`;
  await saveReward(actors.owner, { ...REWARD, rewardId: "bag" });
});

test.each(ACTIVE_STAFF)("%s lists rewards", async (name) => {
  await expectAllowed(listAs(actors[name], rewardsPath));
});

test.each(listActorsExcept(...ACTIVE_STAFF))("%s cannot list rewards", async (name) => {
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

test("a reward cannot have an oversized id", async () => {
  const fields = { ...REWARD, businessId: business.id, createdAt: serverTimestamp() };

  await expectDenied(setAs(actors.owner, `${rewardsPath}/${OVERSIZED_ID}`, fields));
});
