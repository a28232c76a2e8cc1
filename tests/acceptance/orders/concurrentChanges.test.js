import { editOrder } from "../../../data/orders/commands.js";
import { SERVICES } from "../../../dev/demoData/catalog.js";
import { createOrderLine } from "../../../domain/orders/orderPricing.js";
import { expectText, fill, findLabel, press } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { openOrderDetail, startKiloanOrder } from "../../support/orderScreens.js";
import { addCustomer, addOrder, createEditInput } from "../../support/trading.js";
import { waitUntil } from "../../support/waitUntil.js";

const BED_COVER = SERVICES.find(({ id }) => id === "bed-cover");

let business;

beforeEach(async () => {
  business = await createTestBusiness({ services: SERVICES });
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

test("a correction keeps the line that another device added first", async () => {
  const { orderId } = await addOrder(business.owner);
  const order = await business.read(`orders/${orderId}`);
  const app = await openOrderDetail(business.owner, orderId);
  await app.openRoute("OrderEdit", { orderId });
  await fill("Alasan", "Salah timbang");
  const lines = [...order.lines, createOrderLine(BED_COVER, 1)];
  await editOrder(await business.addStaff("cashier"), createEditInput(order, lines));

  await press("Simpan koreksi");

  await expectText(/^Pesanan ini diubah di perangkat lain\. Totalnya kini Rp59\.500/);
  await findLabel("Jumlah Bed cover");

  await fill("Jumlah Kiloan", "5");
  await press("Simpan koreksi");

  await waitUntil(async () =>
    expect(await business.read(`orders/${orderId}`)).toMatchObject({ totalIdr: 70000 }),
  );
});
