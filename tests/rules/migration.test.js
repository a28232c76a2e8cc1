import { deleteField } from "firebase/firestore";
import { createTestBusiness } from "../support/business.js";
import { seedDocuments } from "../support/database.js";
import {
  ACTOR_NAMES,
  createActors,
  deleteAs,
  expectAllowed,
  expectDenied,
  getAs,
  setAs,
  updateAs,
} from "../support/rules.js";
import { addOrder } from "../support/trading.js";

describe("deployment/current", () => {
  const path = "deployment/current";
  let actors;

  beforeAll(async () => {
    ({ actors } = await createActors());
    await seedDocuments({ [path]: { minimumAppVersion: "2.0.0" } });
  });

  test.each(ACTOR_NAMES)("%s reads it", async (name) => {
    expect((await getAs(actors[name], path)).get("minimumAppVersion")).toBe("2.0.0");
  });

  test("a signed-in user reads the missing heartbeat document beside it", async () => {
    expect((await getAs(actors.driver, "deployment/heartbeat")).exists()).toBe(false);
  });

  test.each(ACTOR_NAMES)("%s cannot write it", async (name) => {
    await expectDenied(setAs(actors[name], path, { minimumAppVersion: "9.0.0" }));
  });

  test.each(ACTOR_NAMES)("%s cannot delete it", async (name) => {
    await expectDenied(deleteAs(actors[name], path));
  });
});

describe("a business in format 1", () => {
  let business;
  let orderPath;

  beforeEach(async () => {
    business = await createTestBusiness();
    const { orderId } = await addOrder(business.owner);
    orderPath = `${business.path}/orders/${orderId}`;
    await seedDocuments({ [business.path]: { format: deleteField() } });
  });

  test("stays readable", async () => {
    await expectAllowed(getAs(business.owner, business.path));
  });

  test("keeps its orders readable", async () => {
    await expectAllowed(getAs(business.owner, orderPath));
  });

  test("rejects a change of its settings", async () => {
    await expectDenied(updateAs(business.owner, business.path, { name: "Mawar Laundry" }));
  });

  test("accepts a change of an order only after its migration", async () => {
    await expectDenied(updateAs(business.owner, orderPath, { rackCode: "B3" }));

    await seedDocuments({ [business.path]: { format: 2 } });

    await expectAllowed(updateAs(business.owner, orderPath, { rackCode: "B3" }));
  });
});

test.each([{ format: 3 }, { migratedAt: new Date(0) }])(
  "an owner cannot write %j",
  async (fields) => {
    const { owner, path } = await createTestBusiness();

    await expectDenied(updateAs(owner, path, fields));
  },
);

test("an owner cannot read summaryRebuilds", async () => {
  const { owner, path } = await createTestBusiness();

  await expectDenied(getAs(owner, `${path}/summaryRebuilds/latest`));
});

test("an owner cannot write summaryRebuilds", async () => {
  const { owner, path } = await createTestBusiness();

  await expectDenied(setAs(owner, `${path}/summaryRebuilds/latest`, { rebuildId: "rebuild" }));
});
