import { sumBy } from "../../../domain/collections.js";
import { getBalances } from "../../../domain/prepaid/balances.js";
import { calculateRemainingValue } from "../../../domain/prepaid/customerPackage.js";
import { createTestBusiness, KILOAN } from "../../support/business.js";
import { BED_COVER } from "../../support/corrections.js";
import { importFile } from "../../support/imports.js";
import { DEPOSIT_TERMS, PrepaidShop, QUANTITY_TERMS } from "../../support/prepaid.js";
import { addCustomer, addOrder } from "../../support/trading.js";
import { exportWorkbooks } from "../../support/workbook.js";

const SERVICES = [KILOAN, BED_COVER];

let source;

function describeCustomer(customer) {
  const { name, phone, address, points, balanceIdr } = customer;
  const { depositIdr, bonusIdr, packages } = getBalances(customer);
  const packageTerms = packages.map(({ id, qty, createdAt, ...terms }) => terms);
  return { name, phone, address, points, balanceIdr, depositIdr, bonusIdr, packageTerms };
}

async function readCustomerBalances(business) {
  const getSortKey = ({ name, balanceIdr }) => `${name} ${balanceIdr}`;
  const customers = (await business.list("customers"))
    .map(describeCustomer)
    .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
  const packageValueIdr = sumBy(await business.list("customerPackages"), calculateRemainingValue);
  return { customers, packageValueIdr };
}

beforeAll(async () => {
  const shop = await PrepaidShop.create({ services: SERVICES });
  const { cashier } = shop;
  source = shop.business;
  await shop.sellNewPackage(DEPOSIT_TERMS);
  await shop.sellNewPackage();
  await shop.sellNewPackage({
    ...QUANTITY_TERMS,
    name: "Bed cover 10x",
    unit: "pcs",
    qty: 10,
    serviceIds: [BED_COVER.id],
    validDayCount: null,
  });
  await shop.saveOrder(6.25, 0);
  await addCustomer(cashier, {
    name: "=1+1",
    phone: "+65 9123 4567",
    address: "Jl. Mawar; No. 007",
  });
  await addCustomer(cashier, { name: "Budi" });
  await addOrder(cashier, { customerId: await addCustomer(cashier, { name: "Budi" }) });
});

test.each(["id", "en"])(
  "a workbook in language %s gives a new business the same customers and balances",
  async (language) => {
    const target = await createTestBusiness({ services: SERVICES });
    const [{ base64 }] = await exportWorkbooks(source.owner, { language });

    await importFile(target.owner, {
      kind: "customers",
      source: { fileName: "Melati.xlsx", base64 },
    });

    const imported = await readCustomerBalances(target);
    expect(imported).toEqual(await readCustomerBalances(source));
    expect(imported).toMatchObject({
      packageValueIdr: 562500,
      customers: [
        { name: "=1+1", phone: "+6591234567" },
        { name: "Budi", balanceIdr: 0 },
        { name: "Budi", balanceIdr: 24500 },
        { name: "Rina Wulandari", points: 6000, depositIdr: 220000, bonusIdr: 20000 },
      ],
    });
  },
);
