import { getDocsFromServer, where } from "firebase/firestore";
import * as businessQueries from "../../data/community/businessQueries.js";
import { dismissOfficer } from "../../data/community/commands.js";
import {
  createNamedBusiness,
  createTestCommunity,
  TWO_OVERDUE_MONTHS,
} from "../support/community.js";
import { seedDocuments } from "../support/database.js";
import {
  createActors,
  deleteAs,
  expectAllowed,
  expectDenied,
  getAs,
  listActorsExcept,
  listAs,
  setAs,
  updateAs,
} from "../support/rules.js";

// Paths are relative to the community's document.
const PROFILE_PATH = "";
const SHARED_PATHS = [
  "/members/melati",
  "/announcements/meeting",
  "/meetingResponses/meeting_kenanga",
  "/cashBook/totals",
  "/cashEntries/entry-1",
  "/cashEntries/entry-1/photos/photo",
];
const ADMIN_PATHS = ["/overviews/current", "/billingRuns/dues-2026-01", "/members/applicant"];
const PAYER_IDS = ["lili", "kenanga", "former", "cemara"];

function listPrivatePaths(memberId) {
  return [
    `/memberAccounts/${memberId}`,
    `/bills/dues-2026-01_${memberId}`,
    `/payments/receipt-${PAYER_IDS.indexOf(memberId) + 1}`,
    `/paymentProofs/${memberId}`,
    `/paymentProofs/${memberId}/photos/photo`,
  ];
}

const ALL_PATHS = [
  PROFILE_PATH,
  ...SHARED_PATHS,
  ...ADMIN_PATHS,
  ...PAYER_IDS.flatMap(listPrivatePaths),
];

let community;
// The staff of the member "lili", and outsiders.
let actors;
let formerMember;
// Has redeemed the personal code of "cemara", and is not confirmed.
let applicant;

/** Returns the paths for which the rules allow `sendRequest(absolutePath)`. */
async function listAllowedPaths(sendRequest) {
  const results = await Promise.allSettled(
    ALL_PATHS.map((path) => sendRequest(community.path + path)),
  );
  return ALL_PATHS.filter((_, index) => results[index].reason?.code !== "permission-denied");
}

function listReadablePaths(client) {
  return listAllowedPaths((path) => getAs(client, path));
}

beforeAll(async () => {
  [{ actors }, { owner: formerMember }, { owner: applicant }] = await Promise.all([
    createActors(),
    createNamedBusiness("Soka"),
    createNamedBusiness("Kenari"),
  ]);
  community = await createTestCommunity({
    ...TWO_OVERDUE_MONTHS,
    addRecords(builder) {
      const createdAt = new Date();
      builder.addMember({ id: "lili", name: "Lili", businessId: actors.owner.businessId });
      builder.addMember({ id: "former", name: "Soka", businessId: formerMember.businessId });
      builder.addMember({
        id: "applicant",
        name: "Kenari",
        businessId: applicant.businessId,
        isPending: true,
      });
      TWO_OVERDUE_MONTHS.addRecords(builder);
      for (const memberId of PAYER_IDS) {
        builder.addPayment(memberId, { amountIdr: 10000, createdAt });
        builder.addProof(memberId, { id: memberId, amountIdr: 10000, createdAt });
      }
      builder.updateAccount("former", { status: "left" });
      builder.updateAccount("applicant", {
        linkCandidates: [{ memberId: "cemara", reason: "code" }],
      });
      builder.appointOfficer("kenanga");
      builder.addAnnouncement({ id: "meeting", createdAt }, { kenanga: true });
      builder.addCashEntry({
        kind: "expense",
        amountIdr: 5000,
        description: "Materai",
        hasPhoto: true,
        createdAt,
      });
    },
  });
});

describe("reading", () => {
  test("the manager reads everything", async () => {
    expect(await listReadablePaths(community.manager)).toEqual(ALL_PATHS);
  });

  test("an officer reads everything", async () => {
    expect(await listReadablePaths(community.member)).toEqual(ALL_PATHS);
  });

  test("an officer's cashier reads nothing", async () => {
    expect(await listReadablePaths(await community.memberBusiness.addStaff("cashier"))).toEqual([]);
  });

  test("a member reads the directory, the cash book and only their own records", async () => {
    expect(await listReadablePaths(actors.owner)).toEqual([
      PROFILE_PATH,
      ...SHARED_PATHS,
      ...listPrivatePaths("lili"),
    ]);
  });

  test("a former member reads only the profile and their own records", async () => {
    expect(await listReadablePaths(formerMember)).toEqual([
      PROFILE_PATH,
      ...listPrivatePaths("former"),
    ]);
  });

  test("an applicant with an unconfirmed link reads none of the community's records", async () => {
    expect(await listReadablePaths(applicant)).toEqual([]);
  });

  test.each(listActorsExcept("owner"))("%s reads nothing", async (name) => {
    expect(await listReadablePaths(actors[name])).toEqual([]);
  });

  test.each([
    ["cashier", true],
    ["owner", false],
  ])("the manager's %s with active %s reads nothing", async (role, active) => {
    const staff = await community.managerBusiness.addStaff(role, { active });

    expect(await listReadablePaths(staff)).toEqual([]);
  });

  test.each(["bills", "payments", "paymentProofs"])(
    "a member cannot list another member's %s",
    async (name) => {
      await expectDenied(
        listAs(actors.owner, `${community.path}/${name}`, where("memberId", "==", "kenanga")),
      );
    },
  );

  test("a member cannot list the member accounts", async () => {
    await expectDenied(listAs(actors.owner, `${community.path}/memberAccounts`));
  });

  test("not even the manager reads a join code's document", async () => {
    await expectDenied(getAs(community.manager, `joinCodes/${community.joinCode}`));
  });
});

describe("after a change of manager", () => {
  let transferredCommunity;

  beforeAll(async () => {
    transferredCommunity = await createTestCommunity();
    const { path, member } = transferredCommunity;
    await seedDocuments({ [path]: { managerBusinessId: member.businessId } });
  });

  test("the former manager cannot list other members' bills", async () => {
    const { path, manager } = transferredCommunity;

    await expectDenied(listAs(manager, `${path}/bills`));
  });

  test("the new manager lists all bills", async () => {
    const { path, member } = transferredCommunity;

    await expectAllowed(listAs(member, `${path}/bills`));
  });
});

describe("a former officer", () => {
  let path;
  let formerOfficer;

  beforeAll(async () => {
    const officerCommunity = await createTestCommunity({
      addRecords: (builder) => builder.appointOfficer("kenanga"),
    });
    ({ path, member: formerOfficer } = officerCommunity);
    await dismissOfficer(officerCommunity.manager, {
      communityId: officerCommunity.id,
      memberId: "kenanga",
    });
  });

  test.each(["bills", "payments", "paymentProofs", "memberAccounts", "billingRuns"])(
    "cannot list the %s",
    async (name) => {
      await expectDenied(listAs(formerOfficer, `${path}/${name}`));
    },
  );

  test("finds no overview", async () => {
    expect((await getDocsFromServer(businessQueries.queryAdminOverviews(formerOfficer))).size).toBe(
      0,
    );
  });
});

describe.each(Object.entries(businessQueries))("%s", (_, buildQuery) => {
  test("is allowed for the business's owner", async () => {
    await expectAllowed(getDocsFromServer(buildQuery(actors.owner)));
  });

  test.each(listActorsExcept("owner"))("is denied for %s", async (name) => {
    await expectDenied(getDocsFromServer(buildQuery(actors[name])));
  });
});

describe("writing", () => {
  test("a member cannot mark their bill paid", async () => {
    await expectDenied(
      updateAs(actors.owner, `${community.path}/bills/dues-2026-01_lili`, { status: "paid" }),
    );
  });

  test("a member cannot become the manager", async () => {
    await expectDenied(
      updateAs(actors.owner, community.path, { managerBusinessId: actors.owner.businessId }),
    );
  });

  test("a member cannot become an officer", async () => {
    await expectDenied(
      updateAs(actors.owner, community.path, { officerBusinessIds: [actors.owner.businessId] }),
    );
  });

  test("an officer cannot update any record directly", async () => {
    expect(
      await listAllowedPaths((path) => updateAs(community.member, path, { note: "" })),
    ).toEqual([]);
  });

  test("an owner cannot write their own membership", async () => {
    const path = `businesses/${applicant.businessId}/memberships/${community.id}`;

    await expectDenied(
      setAs(applicant, path, { memberId: "kenanga", status: "active", memberNumber: 2 }),
    );
  });

  test.each([
    ["update", (path) => updateAs(community.manager, path, { note: "" })],
    ["delete", (path) => deleteAs(community.manager, path)],
  ])("the manager cannot %s any record directly", async (_, sendRequest) => {
    expect(await listAllowedPaths(sendRequest)).toEqual([]);
  });
});
