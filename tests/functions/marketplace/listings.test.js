import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { saveBusinessProfile } from "../../../data/account/business.js";
import { reportListing } from "../../../data/marketplace/products.js";
import { deleteBusinessProducts } from "../../../functions/src/marketplace/businessDeletion.js";
import { createTestBusiness } from "../../support/business.js";
import { readCollection, readDocument } from "../../support/database.js";
import { addProduct, createSeller, createTestPhoto } from "../../support/marketplace.js";
import { waitUntil } from "../../support/waitUntil.js";

let seller;
let reporter;
let productId;

beforeEach(async () => {
  [seller, reporter] = await Promise.all([createSeller(), createTestBusiness()]);
  productId = await addProduct(seller, { photo: createTestPhoto() });
});

async function runRemovalScript(...parameters) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ["scripts/removeListing.js", ...parameters],
    { env: process.env },
  );
  return stdout;
}

function sendReport(note) {
  return reportListing(reporter.owner, { productId, reason: "scam", note });
}

async function listReportNotes() {
  const reports = await readCollection("listingReports");
  return reports.filter((report) => report.productId === productId).map(({ note }) => note);
}

test("listings follow a change of the business's name and city", async () => {
  await saveBusinessProfile(seller.owner, { name: "Kenanga Wangi", city: "Bogor" });

  await waitUntil(async () =>
    expect(await readDocument(`products/${productId}`)).toMatchObject({
      sellerName: "Kenanga Wangi",
      sellerCity: "Bogor",
    }),
  );
});

test("a business's second report of a listing replaces its first", async () => {
  await sendReport("Foto curian");
  await sendReport("Barang palsu");

  expect(await listReportNotes()).toEqual(["Barang palsu"]);
});

test("the script lists a report, and removes the listing with its images and reports", async () => {
  await sendReport("Foto curian");
  expect(await runRemovalScript("--reports")).toContain(`productId: '${productId}'`);

  await runRemovalScript(productId);

  expect(await readDocument(`products/${productId}`)).toBeNull();
  expect(await readCollection(`products/${productId}/thumbnails`)).toEqual([]);
  expect(await listReportNotes()).toEqual([]);
});

test("the script dismisses reports and keeps the listing", async () => {
  await sendReport("Terlalu murah");

  expect(await runRemovalScript("--dismiss", productId)).toBe("Dismissed reports: 1.\n");
  expect(await readDocument(`products/${productId}`)).toMatchObject({ stock: 5 });
});

test("erasing the reporter's marketplace records deletes its reports", async () => {
  await sendReport("Foto curian");

  await deleteBusinessProducts(reporter.id);

  expect(await listReportNotes()).toEqual([]);
});
