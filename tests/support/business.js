import { BUSINESSES, SERVICES } from "../../dev/demoData/catalog.js";
import { EMULATOR_PROJECT_ID } from "../../dev/emulatorConfig.js";
import { CURRENT_FORMAT } from "../../domain/migration/storedFormat.js";
import { DEFAULT_FRAGRANCES } from "../../domain/services/fragrances.js";
import { INITIAL_SIGN_IN_FIELDS } from "../../domain/staff/signIn.js";
import { createId, createMockUserClient, createUserClient } from "./clients.js";
import { readCollection, readDocument, seedDocuments } from "./database.js";

// Without opening hours, a due time does not depend on when a test runs.
export const [TEBET, DEPOK] = BUSINESSES[0].branches.map((branch) => ({
  ...branch,
  openingHours: null,
}));
/** Rp7.000 a kg, with a minimum of 3 kg and ironing. */
export const KILOAN = SERVICES[0];

const STAFF_NAMES = { owner: "Dewi", cashier: "Sari", operator: "Joko", driver: "Agus" };

function toDocuments(collectionPath, records, businessId) {
  return Object.fromEntries(
    records.map(({ id, ...fields }, index) => [
      `${collectionPath}/${id}`,
      { ...fields, businessId, createdAt: new Date(Date.UTC(2025, 0, 1, index)) },
    ]),
  );
}

/**
 * Creates an isolated business. Returns `{ id, path, owner, addStaff, read, list, seed }`, where
 * `owner` is a signed-in client and the last three take paths relative to the business.
 * Without `usesAuth`, the clients have mock tokens, which only Firestore requests carry.
 */
export async function createTestBusiness({
  branches = [TEBET, DEPOK],
  services = [KILOAN],
  isEmailVerified = true,
  usesAuth = process.env.GCLOUD_PROJECT === EMULATOR_PROJECT_ID,
  ...fields
} = {}) {
  const id = createId();
  const path = `businesses/${id}`;
  const createClient = usesAuth ? createUserClient : createMockUserClient;

  /** Returns the signed-in client of a new staff member, in the first branch by default. */
  async function addStaff(role, overrides) {
    const client = await createClient({ isEmailVerified });
    const { userId, email } = client;
    const staff = {
      userId,
      email,
      businessId: id,
      branchId: branches[0].id,
      role,
      name: STAFF_NAMES[role],
      active: true,
      ...INITIAL_SIGN_IN_FIELDS,
      createdAt: new Date(),
      ...overrides,
    };
    await seedDocuments({
      [`users/${userId}`]: { businessId: id },
      [`${path}/staff/${userId}`]: staff,
    });
    return { ...client, businessId: id, staff: { ...staff, id: userId } };
  }

  const owner = await addStaff("owner");
  await seedDocuments({
    [path]: {
      name: "Melati Laundry",
      city: "Jakarta Selatan",
      ownerId: owner.userId,
      pointsPerIdr: 0.01,
      fragrances: DEFAULT_FRAGRANCES,
      rounding: null,
      maxDiscountPercent: null,
      pieceRateStages: [],
      expenseCategories: {},
      gateway: null,
      hasChatChannel: false,
      hasPrepaid: false,
      format: CURRENT_FORMAT,
      createdAt: new Date(),
      ...fields,
    },
    ...toDocuments(`${path}/branches`, branches, id),
    ...Object.fromEntries(
      branches.map((branch) => [
        `${path}/codePrefixes/${branch.codePrefix}`,
        { branchId: branch.id },
      ]),
    ),
    ...toDocuments(`${path}/services`, services, id),
  });

  return {
    id,
    path,
    owner,
    addStaff,
    read: (documentPath) => readDocument(`${path}/${documentPath}`),
    list: (collectionPath) => readCollection(`${path}/${collectionPath}`),
    seed: (documentPath, documentFields) =>
      seedDocuments({ [`${path}/${documentPath}`]: documentFields }),
  };
}
