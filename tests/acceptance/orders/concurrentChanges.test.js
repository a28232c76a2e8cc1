import { expectText, press } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { startKiloanOrder } from "../../support/orderScreens.js";
import { addCustomer } from "../../support/trading.js";

let business;

beforeEach(async () => {
  business = await createTestBusiness();
});

test("a price that changed behind the form is shown before the order is saved", async () => {
  await startKiloanOrder(business.owner, await addCustomer(business.owner));
  await business.seed("services/kiloan", { priceIdr: 8000 });

  await press("Lanjut bayar");
  await press("Bayar nanti");

  await expectText("Harga baru saja berubah. Totalnya kini Rp28.000. Periksa, lalu simpan lagi.");
  await expectText("Rp28.000");
  expect(await business.list("orders")).toEqual([]);

  await press("Bayar nanti");

  await expectText("Pesanan tersimpan");
  expect(await business.list("orders")).toMatchObject([{ totalIdr: 28000 }]);
});
