import { NEW_BUSINESS, runAccountOperation } from "../../support/account.js";
import { createUserClient } from "../../support/clients.js";
import { readCollection, readDocument } from "../../support/database.js";
import { expectRejection } from "../../support/errors.js";

test("writes the business, its first branch and its owner", async () => {
  const user = await createUserClient();

  const { businessId } = await runAccountOperation(user, "createBusiness", NEW_BUSINESS);

  const path = `businesses/${businessId}`;
  const [branch] = await readCollection(`${path}/branches`);
  expect(await readDocument(path)).toMatchObject({
    name: "Mawar Laundry",
    ownerId: user.userId,
    pointsPerIdr: 0.01,
    rounding: null,
    maxDiscountPercent: 20,
    pieceRateStages: [],
    expenseCategories: {},
    gateway: null,
    hasChatChannel: false,
    hasPrepaid: false,
    format: 2,
  });
  expect(branch).toMatchObject({
    codePrefix: "RNN",
    timeZone: "WITA",
    lat: null,
    geofenceM: 100,
  });
  expect(await readCollection(`${path}/codePrefixes`)).toEqual([
    { id: "RNN", branchId: branch.id },
  ]);
  expect(await readCollection(`${path}/staff`)).toMatchObject([
    { userId: user.userId, name: "Ayu", role: "owner", active: true, branchId: branch.id },
  ]);
});

test("a repeated call returns the same business", async () => {
  const user = await createUserClient();
  const firstResult = await runAccountOperation(user, "createBusiness", NEW_BUSINESS);

  expect(await runAccountOperation(user, "createBusiness", NEW_BUSINESS)).toEqual(firstResult);
});

test("rejects the token of a deleted account", async () => {
  const user = await createUserClient();
  await runAccountOperation(user, "deleteAccount", { businessName: null });

  await expectRejection(
    runAccountOperation(user, "createBusiness", NEW_BUSINESS),
    "auth/user-token-expired",
  );
});
