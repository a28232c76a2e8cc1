import { savePackage, sellPackage, setPackageArchived } from "../../../data/prepaid/commands.js";
import { saveServiceGroup } from "../../../data/services/services.js";
import { getGroupTerms, groupServices } from "../../../domain/services/serviceGroups.js";
import { KILOAN } from "../../support/business.js";
import { expectRejection } from "../../support/errors.js";
import { DEPOSIT_TERMS, inCash, PrepaidShop, QUANTITY_TERMS } from "../../support/prepaid.js";

let shop;
let owner;
let packageId;

beforeEach(async () => {
  shop = await PrepaidShop.create();
  owner = shop.business.owner;
  packageId = await shop.addPackage();
});

function editPackage(changes, client = owner) {
  const terms = { ...QUANTITY_TERMS, ...changes };
  return savePackage(client, { packageId, expectedRevision: 1, terms });
}

function sellFirstRevision() {
  const input = { packageId, expectedRevision: 1, tenders: [inCash(300000)] };
  return sellPackage(shop.cashier, shop.createSaleInput(input));
}

test("a cashier cannot edit a package", async () => {
  await expectRejection(editPackage({ qty: 500 }, shop.cashier), "access/role");
});

test("a cashier cannot archive a package", async () => {
  await expectRejection(
    setPackageArchived(shop.cashier, { packageId, archived: true }),
    "access/role",
  );
});

test("rejects a second package with the same name", async () => {
  await expectRejection(
    shop.addPackage({ ...QUANTITY_TERMS, name: "paket HEMAT" }),
    "prepaid/name-taken",
  );
});

test("rejects a service of another unit", async () => {
  await expectRejection(editPackage({ unit: "pcs" }), "prepaid/unit-mismatch");
});

test("stores a repeated edit once", async () => {
  await editPackage({ qty: 40 });

  await editPackage({ qty: 40 });

  expect(await shop.business.read(`packages/${packageId}`)).toMatchObject({ qty: 40, revision: 2 });
});

test("rejects an edit of terms that another phone has replaced", async () => {
  await editPackage({ qty: 40 });

  await expectRejection(editPackage({ qty: 45 }), "prepaid/package-changed");
});

test("rejects a sale on terms that the owner has replaced", async () => {
  await editPackage({ qty: 40 });

  await expectRejection(sellFirstRevision(), "prepaid/package-changed");
});

test("rejects the sale of an archived package", async () => {
  await setPackageArchived(owner, { packageId, archived: true });

  await expectRejection(sellFirstRevision(), "prepaid/package-unavailable");
});

test("a sold package keeps its terms after an edit and archiving", async () => {
  await sellFirstRevision();
  await editPackage({ qty: 10 });
  await setPackageArchived(owner, { packageId, archived: true });

  await shop.saveOrder(6, 0);

  expect(await shop.readRemainingQuantities()).toEqual([44]);
});

describe("a change of a service's unit", () => {
  function changeUnit() {
    const terms = getGroupTerms(groupServices([KILOAN])[0]);
    return saveServiceGroup(owner, { ...terms, groupId: KILOAN.groupId, unit: "m2" });
  }

  function replaceWithDepositPackage() {
    return savePackage(owner, { packageId, expectedRevision: 1, terms: DEPOSIT_TERMS });
  }

  test("is rejected while a catalog package covers the service", async () => {
    await expectRejection(changeUnit(), "service/unit-in-package");
  });

  test("is rejected when only a sold package covers the service", async () => {
    await sellFirstRevision();
    await replaceWithDepositPackage();

    await expectRejection(changeUnit(), "service/unit-in-package");
  });

  test("is saved when no package covers the service", async () => {
    await replaceWithDepositPackage();

    await changeUnit();

    expect(await shop.business.read(`services/${KILOAN.id}`)).toMatchObject({ unit: "m2" });
  });
});
