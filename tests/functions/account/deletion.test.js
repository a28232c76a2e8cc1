import { getAuth } from "firebase-admin/auth";
import { enrollStaff } from "../../../data/training/enrollments.js";
import { HOUR_MS } from "../../../domain/duration.js";
import { completeErasures } from "../../../functions/src/account/eraseBusiness.js";
import { firestore } from "../../../functions/src/shared/firebase.js";
import { NEW_BUSINESS, runAccountOperation } from "../../support/account.js";
import { createTestBusiness } from "../../support/business.js";
import { createId, createUserClient } from "../../support/clients.js";
import { createTestCommunity } from "../../support/community.js";
import { readCollection, readDocument, seedDocuments } from "../../support/database.js";
import { expectRejection } from "../../support/errors.js";
import { addProduct, createTestPhoto } from "../../support/marketplace.js";
import { addPinStaff, createPinClient, registerTestDevice } from "../../support/sharedDevices.js";
import { createInvite, runStaffOperation } from "../../support/staff.js";
import { addOrder } from "../../support/trading.js";
import { createOrganizer, publishCourse } from "../../support/training.js";
import { waitUntil } from "../../support/waitUntil.js";

const KEEP_BUSINESS = { businessName: null };
const ERASE_BUSINESS = { businessName: "melati laundry" };

function waitForErasure({ path }) {
  return waitUntil(async () => expect(await firestore.doc(path).listCollections()).toHaveLength(0));
}

describe("deleteAccount", () => {
  let business;
  let owner;

  beforeEach(async () => {
    business = await createTestBusiness();
    owner = business.owner;
  });

  test("rejects a sign-in older than 5 minutes", async () => {
    const request = runAccountOperation(owner, "deleteAccount", ERASE_BUSINESS, {
      signInAgeSeconds: 301,
    });

    await expectRejection(request, "auth/requires-recent-login");
  });

  test("deletes a cashier's account and keeps the business's records", async () => {
    const cashier = await business.addStaff("cashier");
    await addOrder(cashier);

    await runAccountOperation(cashier, "deleteAccount", KEEP_BUSINESS);

    await expect(getAuth().getUser(cashier.userId)).rejects.toMatchObject({
      code: "auth/user-not-found",
    });
    expect(await readDocument(`users/${cashier.userId}`)).toBeNull();
    expect(await business.read(`staff/${cashier.userId}`)).toMatchObject({
      name: "Sari",
      email: null,
      active: false,
    });
    expect(await business.list("orders")).toMatchObject([{ totalIdr: 24500 }]);
  });

  test.each([
    [KEEP_BUSINESS, "account/owners-changed"],
    [{ businessName: "Melati" }, "account/confirmation-mismatch"],
  ])("rejects %j from the only owner", async (input, code) => {
    await expectRejection(runAccountOperation(owner, "deleteAccount", input), code);
  });

  test("one of two owners cannot erase the business", async () => {
    await business.addStaff("owner");

    await expectRejection(
      runAccountOperation(owner, "deleteAccount", ERASE_BUSINESS),
      "account/owners-changed",
    );
  });

  test("moves ownerId to the remaining owner", async () => {
    const secondOwner = await business.addStaff("owner");

    await runAccountOperation(owner, "deleteAccount", KEEP_BUSINESS);

    expect((await readDocument(business.path)).ownerId).toBe(secondOwner.userId);
  });

  test("the deletion of one of two owners revokes the pending invites", async () => {
    await createInvite(await business.addStaff("owner"));

    await runAccountOperation(owner, "deleteAccount", KEEP_BUSINESS);

    expect(await business.list("pendingInvites")).toEqual([]);
  });

  test("the only owner must first hand over a managed community", async () => {
    const communityPath = `communities/${createId()}`;
    await seedDocuments({
      [communityPath]: { name: "Paguyuban", managerBusinessId: business.id },
      [`${communityPath}/members/other`]: { status: "active", businessId: "other" },
    });

    await expectRejection(
      runAccountOperation(owner, "deleteAccount", ERASE_BUSINESS),
      "community/handover-required",
    );
  });

  test.each(["buyerBusinessId", "sellerBusinessId"])(
    "rejects to erase the %s of a pending checkout",
    async (partyField) => {
      await seedDocuments({
        [`checkouts/${createId()}`]: { [partyField]: business.id, status: "pending" },
      });

      await expectRejection(
        runAccountOperation(owner, "deleteAccount", ERASE_BUSINESS),
        "checkout/still-pending",
      );
    },
  );

  test("a retry deletes the account of an owner whose business is already closed", async () => {
    const formerOwner = await createUserClient();

    await runAccountOperation(formerOwner, "deleteAccount", ERASE_BUSINESS);

    await expect(getAuth().getUser(formerOwner.userId)).rejects.toMatchObject({
      code: "auth/user-not-found",
    });
  });

  test("an erasure leaves former staff in their new business", async () => {
    const cashier = await business.addStaff("cashier", { active: false });
    await runStaffOperation(cashier, "leaveBusiness");
    const { businessId } = await runAccountOperation(cashier, "createBusiness", NEW_BUSINESS);

    await runAccountOperation(owner, "deleteAccount", ERASE_BUSINESS);
    await waitForErasure(business);

    expect(await readDocument(`users/${cashier.userId}`)).toMatchObject({ businessId });
  });
});

describe("the only owner's deletion", () => {
  let community;
  let business;
  let cashier;
  let pinStaffId;
  let invite;
  let productId;
  let courseId;

  beforeAll(async () => {
    community = await createTestCommunity();
    business = community.memberBusiness;
    cashier = await business.addStaff("cashier");
    await addOrder(cashier);
    pinStaffId = await addPinStaff(business);
    await createPinClient(await registerTestDevice(business), pinStaffId);
    await addPinStaff(business, { name: "Budi" });
    invite = await createInvite(business.owner);
    await seedDocuments({ [business.path]: { gateway: "midtrans" } });
    productId = await addProduct(business, { photo: createTestPhoto() });
    const organizer = await createOrganizer();
    courseId = await publishCourse(organizer);
    await enrollStaff(organizer, { courseId, staffId: organizer.userId });
    await enrollStaff(business.owner, { courseId, staffId: cashier.userId });
    await waitUntil(async () => expect(await business.list("summaries")).not.toEqual([]));

    await runAccountOperation(business.owner, "deleteAccount", { businessName: "Kenanga Laundry" });
    await waitForErasure(business);
  });

  test("erases the business and all of its collections", async () => {
    expect(await readDocument(business.path)).toBeNull();
    expect((await firestore.doc(business.path).listCollections()).map(({ id }) => id)).toEqual([]);
  });

  test("detaches its staff, and leaves them its name", async () => {
    expect(await readDocument(`users/${cashier.userId}`)).toMatchObject({
      businessId: null,
      deletedBusinessName: "Kenanga Laundry",
    });
  });

  test("deletes the accounts of its staff who have no email", async () => {
    expect(await readDocument(`users/${pinStaffId}`)).toBeNull();
    await expectRejection(getAuth().getUser(pinStaffId), "auth/user-not-found");
  });

  test("deletes its invites", async () => {
    expect(await readDocument(`invites/${invite.code}`)).toBeNull();
  });

  test("deletes its listings with their photos", async () => {
    expect(await readDocument(`products/${productId}`)).toBeNull();
    expect(await readCollection(`products/${productId}/photos`)).toEqual([]);
  });

  test("releases only its own course seats", async () => {
    expect((await readDocument(`courses/${courseId}`)).enrolledCount).toBe(1);
  });

  test("unlinks its community member record", async () => {
    expect(await community.read("members/kenanga")).toMatchObject({
      name: "Kenanga Laundry",
      businessId: null,
    });
  });
});

test("eraseBusiness resumes after the business document is gone", async () => {
  const business = await createTestBusiness();
  await firestore.doc(business.path).delete();

  await seedDocuments({
    [`businessDeletions/${business.id}`]: { pinOnlyUserIds: [], createdAt: new Date() },
  });
  await waitForErasure(business);

  expect(await business.list("branches")).toEqual([]);
});

describe("completeErasures", () => {
  // Earlier than the deletions of other tests, which these runs must leave alone.
  const createdAt = new Date("2025-01-01T00:00:00Z");
  const runAfterHours = (hourCount) => completeErasures(new Date(+createdAt + hourCount * HOUR_MS));
  let business;
  let deletionPath;

  beforeEach(async () => {
    business = await createTestBusiness();
    deletionPath = `businessDeletions/${business.id}`;
    await seedDocuments({ [deletionPath]: { pinOnlyUserIds: [], createdAt } });
    await waitForErasure(business);
  });

  test("erases what a running trigger wrote after the erasure", async () => {
    await business.seed("summaries/late", { totals: { revenueIdr: 24500 } });

    await runAfterHours(2);

    expect(await business.list("summaries")).toEqual([]);
  });

  test("keeps a business that was restored from a backup", async () => {
    await seedDocuments({ [business.path]: { name: "Melati Laundry" } });

    await runAfterHours(2);

    expect(await readDocument(business.path)).toMatchObject({ name: "Melati Laundry" });
  });

  test("deletes the record of the deletion", async () => {
    await runAfterHours(2);

    expect(await readDocument(deletionPath)).toBeNull();
  });

  test("keeps that record while a function can still be running", async () => {
    await runAfterHours(0.5);

    expect(await readDocument(deletionPath)).toMatchObject({ createdAt });
  });
});
