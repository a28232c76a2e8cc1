/** @jest-environment-options {"isTriggerless": true} */
import { expectText, fill, press } from "../../support/app.js";
import { createTradingBusiness } from "../../support/corrections.js";
import { startKiloanOrder } from "../../support/orderScreens.js";

let business;

beforeEach(async () => {
  business = await createTradingBusiness({ maxDiscountPercent: 20 });
  await business.seed(`customers/${business.customerId}`, { points: 9000 });
  await business.seed("rewards/voucher", { name: "Voucher", costPoints: 2000, discountIdr: 5000 });
  await business.seed("rewards/free", {
    name: "Gratis 5 kg",
    costPoints: 8000,
    discountIdr: 35000,
  });
  await startKiloanOrder(business.cashier, business.customerId);
  await press("Diskon dan poin");
});

test("a cashier's percentage above the limit is rejected", async () => {
  await press("Persen");

  await fill("Diskon", "25");

  await expectText(/^Kasir boleh memberi diskon paling banyak Rp4\.900/);
});

test("a cashier's percentage at the limit is saved", async () => {
  await press("Persen");

  await press("20%");
  await press("Pakai potongan");
  await press("Lanjut bayar");
  await press("Bayar nanti");

  await expectText("Pesanan tersimpan");
  expect(await business.list("orders")).toMatchObject([{ discountPercent: 20, totalIdr: 19600 }]);
});

test("a reward that is worth more than the bill says so", async () => {
  await press("Gratis 5 kg");

  await expectText("Nilainya Rp35.000, tetapi yang terpakai hanya Rp24.500. Sisanya hangus.");
});

test("a reward that the owner edits behind the form is shown before the order is saved", async () => {
  await press("Voucher");
  await press("Pakai potongan");
  await business.seed("rewards/voucher", { discountIdr: 2000 });

  await press("Lanjut bayar");
  await press("Bayar nanti");

  await expectText(
    /^Hadiah Voucher baru saja diubah menjadi 2\.000 poin, potongan Rp2\.000\. Totalnya kini Rp22\.500/,
  );
  await expectText("Rp22.500");
  expect(await business.list("orders")).toEqual([]);

  await press("Bayar nanti");

  await expectText("Pesanan tersimpan");
  expect(await business.list("orders")).toMatchObject([{ totalIdr: 22500 }]);
});
