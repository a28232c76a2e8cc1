import {
  createInvite,
  leaveBusiness,
  redeemInvite,
  updateStaff,
} from "../../../data/staff/staff.js";
import { saveWageBase } from "../../../data/wages/commands.js";
import { getAccess } from "../../../domain/staff/staff.js";
import { createTestBusiness } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { JOINED_AT, payMonth, readDraft } from "../../support/wages.js";

const DEACTIVATED_AT = new Date("2025-11-05T06:00+07:00");

let business;
let owner;
let joko;

beforeEach(async () => {
  business = await createTestBusiness();
  ({ owner } = business);
  joko = await business.addStaff("operator", {
    createdAt: JOINED_AT,
    active: false,
    deactivatedAt: DEACTIVATED_AT,
  });
  await saveWageBase(owner, { staffId: joko.userId, kind: "monthly", amountIdr: 3000000 });
});

function seedReactivation(reactivatedAt) {
  return business.seed(`staff/${joko.userId}`, {
    active: true,
    deactivatedAt: null,
    inactivePeriods: [{ deactivatedAt: DEACTIVATED_AT, reactivatedAt: new Date(reactivatedAt) }],
  });
}

test("reactivation gives the inactive days no monthly base", async () => {
  const expectedAccess = getAccess(joko.staff);

  await updateStaff(owner, {
    staffId: joko.userId,
    ...expectedAccess,
    active: true,
    expectedAccess,
  });

  expect((await readDraft(owner, joko, "2025-11")).netIdr).toBe(500000);
});

test("rejoining by invite keeps the earlier days, and gives the days away no base", async () => {
  await leaveBusiness(joko);
  const { code } = await createInvite(owner, {
    role: "operator",
    branchId: "tebet",
    requestId: createId(),
  });

  await redeemInvite(joko, { code, name: "Joko" });

  expect((await readDraft(owner, joko, "2025-11")).netIdr).toBe(500000);
});

test.each([
  ["2025-11-05T07:00+07:00", 3000000],
  ["2025-11-06T23:00+07:00", 3000000],
  ["2025-11-21T06:00+07:00", 1500000],
])("after a deactivation on 5 November, a return at %s earns %i", async (time, expectedIdr) => {
  await seedReactivation(time);

  expect((await readDraft(owner, joko, "2025-11")).netIdr).toBe(expectedIdr);
});

test("a draft does not report the inactive days as skipped", async () => {
  await payMonth(business, joko, "2025-11");

  await seedReactivation("2026-01-10T08:00+07:00");

  expect((await readDraft(owner, joko, "2026-01")).skippedRange).toBeNull();
});
