import { COMMUNITY_PROFILE } from "../../../dev/demoData/CommunityBuilder.js";
import { createId } from "../../support/clients.js";
import { CURRENT_PERIOD, MEETING_INPUT } from "../../support/community.js";
import { createCallableCommunity } from "../../support/communityFunctions.js";
import { readDocument, seedDocuments } from "../../support/database.js";
import { expectRejection } from "../../support/errors.js";

const PAYMENT = {
  saveId: "payment",
  memberId: "cemara",
  amountIdr: 50000,
  method: "cash",
  billIds: [],
  note: "",
};

/** "kenanga", whose owner is Hendra, and "soka" are officers. */
async function createCommunityWithOfficers() {
  const community = await createCallableCommunity({
    addRecords(builder) {
      builder.addMember({ id: "soka", name: "Soka", businessId: createId() });
      builder.appointOfficer("kenanga");
      builder.appointOfficer("soka");
    },
  });
  const { businessId, userId } = community.member;
  await seedDocuments({ [`businesses/${businessId}/staff/${userId}`]: { name: "Hendra" } });
  return community;
}

describe("an officer", () => {
  let community;

  beforeAll(async () => {
    community = await createCommunityWithOfficers();
  });

  test.each([
    ["issueDues", {}, `bills/dues-${CURRENT_PERIOD}_cemara`],
    ["recordDuesPayment", PAYMENT, "payments/payment"],
    [
      "addCashBookEntry",
      {
        saveId: "entry",
        kind: "income",
        amountIdr: 1000,
        description: "Sponsor",
        date: "2026-01-05",
        photo: null,
      },
      "cashEntries/entry",
    ],
    ["saveAnnouncement", MEETING_INPUT, "announcements/meeting"],
  ])("runs %s in their own name", async (name, input, path) => {
    await community.runAsMember(name, input);

    expect((await community.read(path)).staffName).toBe("Hendra");
  });

  test("is named on a payment that they void", async () => {
    await community.recordPayment({ saveId: "mistake", amountIdr: 1000 });

    await community.runAsMember("voidDuesPayment", { paymentId: "mistake", reason: "Salah" });

    expect((await community.read("payments/mistake")).voidedByName).toBe("Hendra");
  });

  test("edits the profile", async () => {
    await community.runAsMember("saveCommunity", { ...COMMUNITY_PROFILE, city: "Depok" });

    expect((await readDocument(community.path)).city).toBe("Depok");
  });

  test.each([
    ["saveCommunity", { ...COMMUNITY_PROFILE, bankAccountNumber: "99999" }],
    ["appointOfficer", { memberId: "soka" }],
    ["dismissOfficer", { memberId: "soka" }],
    ["removeCommunityMember", { memberId: "soka" }],
    ["unlinkCommunityMember", { memberId: "soka" }],
    ["transferManagerRole", { memberId: "kenanga" }],
  ])("cannot change the bank account or a role through %s", async (name, input) => {
    await expectRejection(community.runAsMember(name, input), "access/not-manager");
  });

  test.each(["removeCommunityMember", "unlinkCommunityMember"])(
    "cannot run %s on the manager",
    async (name) => {
      await expectRejection(
        community.runAsMember(name, { memberId: "melati" }),
        "community/handover-required",
      );
    },
  );

  test("does not share the role with their cashier", async () => {
    const cashier = await community.memberBusiness.addStaff("cashier");

    await expectRejection(community.runAs(cashier, "issueDues"), "access/role");
  });
});

test.each([
  ["dismissOfficer", "manager"],
  ["removeCommunityMember", "manager"],
  ["unlinkCommunityMember", "manager"],
  ["leaveCommunity", "member"],
])("%s ends an officer's role at once", async (name, actor) => {
  const community = await createCommunityWithOfficers();

  await community.runAs(community[actor], name, { memberId: "kenanga" });

  await expectRejection(community.runAsMember("recordDuesPayment", PAYMENT), "access/not-admin");
  expect((await community.read("overviews/current")).adminBusinessIds).not.toContain(
    community.member.businessId,
  );
});

test("an officer who becomes the manager is no longer an officer", async () => {
  const community = await createCallableCommunity();
  await community.runAsManager("appointOfficer", { memberId: "kenanga" });

  await community.runAsManager("transferManagerRole", { memberId: "kenanga" });

  expect((await community.read("overviews/current")).adminBusinessIds).toEqual([
    community.member.businessId,
  ]);
});

test("a sixth officer is rejected", async () => {
  const community = await createCallableCommunity({
    addRecords(builder) {
      for (const id of ["a", "b", "c", "d", "e"]) {
        builder.addMember({ id, name: id, businessId: createId() });
        builder.appointOfficer(id);
      }
    },
  });

  await expectRejection(
    community.runAsManager("appointOfficer", { memberId: "kenanga" }),
    "community/too-many-officers",
  );
});
