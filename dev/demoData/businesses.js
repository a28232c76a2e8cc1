import { getAuth } from "firebase-admin/auth";
import { DAY_MS, MINUTE_MS } from "../../domain/duration.js";
import { CURRENT_FORMAT } from "../../domain/migration/storedFormat.js";
import { DEFAULT_FRAGRANCES } from "../../domain/services/fragrances.js";
import { INITIAL_SIGN_IN_FIELDS } from "../../domain/staff/signIn.js";
import { DEMO_LOGINS, DEMO_PASSWORD } from "../demoLogins.js";
import { BUSINESSES } from "./catalog.js";
import { addTime, writeDocuments } from "./support.js";

const BUSINESS_AGE_DAYS = 420;

function listBusinessDocuments(
  { id: businessId, branches, services, rewards, ...fields },
  createdAt,
) {
  const recordEntries = Object.entries({ branches, services, rewards }).flatMap(
    ([collection, records]) =>
      records.map(({ id, ...record }, index) => [
        `businesses/${businessId}/${collection}/${id}`,
        { ...record, businessId, createdAt: addTime(createdAt, index * MINUTE_MS) },
      ]),
  );
  const business = {
    ...fields,
    pointsPerIdr: 0.01,
    fragrances: DEFAULT_FRAGRANCES,
    rounding: null,
    maxDiscountPercent: 20,
    pieceRateStages: [],
    expenseCategories: { advertising: { name: "Iklan", isArchived: false } },
    gateway: null,
    hasChatChannel: false,
    hasPrepaid: businessId === BUSINESSES[0].id,
    format: CURRENT_FORMAT,
    createdAt,
  };
  const prefixEntries = branches.map(({ id, codePrefix }) => [
    `businesses/${businessId}/codePrefixes/${codePrefix}`,
    { branchId: id },
  ]);
  return [[`businesses/${businessId}`, business], ...recordEntries, ...prefixEntries];
}

function listLoginDocuments({ id, name, email, staff }, createdAt) {
  return [
    [`users/${id}`, { businessId: staff.businessId }],
    [
      `businesses/${staff.businessId}/staff/${id}`,
      { ...staff, ...INITIAL_SIGN_IN_FIELDS, userId: id, name, email, active: true, createdAt },
    ],
  ];
}

export async function seedBusinesses({ now }) {
  const createdAt = addTime(now, -BUSINESS_AGE_DAYS * DAY_MS);
  await Promise.all(
    DEMO_LOGINS.map(({ id, email }) =>
      getAuth().createUser({ uid: id, email, emailVerified: true, password: DEMO_PASSWORD }),
    ),
  );
  await writeDocuments([
    ...BUSINESSES.flatMap((business) => listBusinessDocuments(business, createdAt)),
    ...DEMO_LOGINS.flatMap((login) => listLoginDocuments(login, createdAt)),
  ]);
}
