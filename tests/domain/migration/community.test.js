import { migrateDump, readDump } from "../../support/format1Dump.js";

test("a one-off billing run loses chosenMemberIds", async () => {
  const { readRecord } = await migrateDump();

  const billingRun = readRecord("communities/jaksel/billingRuns/one-off-banner");

  expect(billingRun.title).toBe("Spanduk");
  expect(billingRun).not.toHaveProperty("chosenMemberIds");
});

describe("a community of format 1", () => {
  const PATH = "communities/jaksel";
  let readRecord;

  beforeAll(async () => {
    ({ readRecord } = await migrateDump());
  });

  test.each([
    [PATH, { officerBusinessIds: [] }],
    [
      "businesses/kenanga/memberships/jaksel",
      { unreadAnnouncementIds: [], latestAnnouncement: null },
    ],
    [`${PATH}/billingRuns/dues-2027-01`, { staffName: null, queuedByName: null, voidedAt: null }],
    [`${PATH}/bills/dues-2027-01_kenanga`, { staffName: null, isDuplicate: false }],
    [`${PATH}/cashBook/totals`, { openingDate: "2026-08-01", firstEntryDate: "2026-08-01" }],
    [`${PATH}/cashEntries/entry-1`, { staffName: null }],
    [`${PATH}/paymentProofs/meetup-kenanga`, { status: "accepted", acceptedIdr: 100000 }],
    [`${PATH}/paymentProofs/proof-cemara`, { reason: "Dana belum masuk ke rekening" }],
    [`${PATH}/members/kenanga`, { searchTokens: expect.arrayContaining(["002", "hen+ken"]) }],
    [
      `${PATH}/memberAccounts/kenanga`,
      {
        businessName: "Kenanga Laundry",
        nameKey: "kenanga",
        isOpen: true,
        lastDuesPeriod: "2027-01",
        linkCandidates: [],
        events: [],
        duesByPeriod: { "2027-01": { id: "dues-2027-01_kenanga" } },
        oneOffBills: expect.arrayContaining([{ id: "one-off-meetup_kenanga" }]),
        searchTokens: expect.arrayContaining(["002", "081300000101"]),
      },
    ],
    [
      `${PATH}/overviews/current`,
      {
        adminBusinessIds: ["melati"],
        joinCode: "JAKS2345",
        lastReceiptNumber: 41,
        activeMemberCount: 9,
        openAccountCount: 10,
        billedPayerCountByPeriod: { "2027-01": 8 },
      },
    ],
  ])("gains the fields of %s", (path, expectedFields) => {
    expect(readRecord(path)).toMatchObject(expectedFields);
  });

  test("keeps its arrears", () => {
    const path = `${PATH}/overviews/current`;

    expect(readRecord(path).balanceIdrByDueDate).toEqual(readDump().get(path).balanceIdrByDueDate);
  });

  function migrateChangedDump(path, changes) {
    const dump = readDump();
    return migrateDump(dump.set(path, { ...dump.get(path), ...changes }));
  }

  test("marks the proof of a voided payment as voided", async () => {
    const proofPath = `${PATH}/paymentProofs/meetup-kenanga`;

    const result = await migrateChangedDump(`${PATH}/payments/${readRecord(proofPath).paymentId}`, {
      isVoided: true,
      voidReason: "Ganda",
      voidedAt: new Date(),
    });

    expect(result.readRecord(proofPath)).toMatchObject({ status: "voided", reason: "Ganda" });
  });

  test("revokes the personal code of a removed member", async () => {
    const path = `${PATH}/memberAccounts/dahlia`;

    const result = await migrateChangedDump(path, { status: "removed" });

    expect(result.readRecord(path).joinCode).toBeNull();
  });
});
