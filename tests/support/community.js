import { CommunityBuilder } from "../../dev/demoData/CommunityBuilder.js";
import { getBusinessMonth, getPeriodRange } from "../../domain/businessDate.js";
import { createTestBusiness } from "./business.js";
import { createId } from "./clients.js";
import { readCollection, readDocument, seedDocuments } from "./database.js";

export const CURRENT_PERIOD = getBusinessMonth(new Date(), "WIB");

export function createNamedBusiness(name) {
  return createTestBusiness({ name, services: [] });
}

/**
 * Seeds a community with dues of Rp50.000 from `firstPeriod`, none issued yet, and three members:
 * "melati" (the manager), "kenanga", and "cemara", who has no app. `addRecords(builder)` adds to it.
 * `manager` and `member` are signed-in clients; `read` and `list` take relative paths.
 */
export async function createTestCommunity({
  firstPeriod = CURRENT_PERIOD,
  addRecords,
  ...fields
} = {}) {
  const [managerBusiness, memberBusiness] = await Promise.all(
    ["Melati Laundry", "Kenanga Laundry"].map(createNamedBusiness),
  );
  const builder = new CommunityBuilder({
    id: createId(),
    managerBusinessId: managerBusiness.id,
    joinCode: createId().slice(0, 8).toUpperCase(),
    duesPlan: { amountIdr: 50000, dueDay: 10, firstPeriod },
    createdAt: getPeriodRange(firstPeriod, "WIB").start,
    ...fields,
  });
  builder.addMember({ id: "melati", name: "Melati Laundry", businessId: managerBusiness.id });
  builder.addMember({ id: "kenanga", name: "Kenanga Laundry", businessId: memberBusiness.id });
  builder.addMember({ id: "cemara", name: "Cemara Wash", phone: "+6281300000103" });
  addRecords?.(builder);
  await seedDocuments(Object.fromEntries(builder.listDocuments()));

  const { id, path, joinCode } = builder;
  return {
    id,
    path,
    joinCode,
    managerBusiness,
    memberBusiness,
    manager: managerBusiness.owner,
    member: memberBusiness.owner,
    readMembership: (business) => business.read(`memberships/${id}`),
    read: (documentPath) => readDocument(`${path}/${documentPath}`),
    list: (collectionPath) => readCollection(`${path}/${collectionPath}`),
  };
}

/** Options for createTestCommunity: every member owes the dues of January and February 2026. */
export const TWO_OVERDUE_MONTHS = {
  firstPeriod: "2026-01",
  addRecords(builder) {
    builder.issueNextDues(new Date("2026-01-01T00:05:00+07:00"));
    builder.issueNextDues(new Date("2026-02-01T00:05:00+07:00"));
  },
};

/** The input of saveAnnouncement for a future meeting. */
export const MEETING_INPUT = {
  announcementId: "meeting",
  title: "Rapat anggota",
  text: "Membahas iuran.",
  isPinned: false,
  isMeeting: true,
  startsAt: "2099-01-10T03:00:00.000Z",
  location: "Aula Tebet",
};
