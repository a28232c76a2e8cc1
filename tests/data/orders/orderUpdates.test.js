import { addOrderPhoto, setRackCode } from "../../../data/orders/orderUpdates.js";
import { createTestBusiness } from "../../support/business.js";
import { addOrder } from "../../support/trading.js";

let business;
let cashier;

beforeEach(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
});

test("setRackCode stores the code in upper case", async () => {
  const { orderId } = await addOrder(cashier);

  await setRackCode(cashier, { orderId, rackCode: " b3 " });

  expect((await business.read(`orders/${orderId}`)).rackCode).toBe("B3");
});

test("addOrderPhoto stores a repeated upload once", async () => {
  const { orderId } = await addOrder(cashier);
  const photo = { id: "front", base64: "AAAA", thumbnailBase64: "AAAA" };
  await addOrderPhoto(cashier, { orderId, photo });

  await addOrderPhoto(cashier, { orderId, photo });

  expect((await business.read(`orders/${orderId}`)).photoPaths).toEqual([
    `${business.path}/orders/${orderId}/photos/front`,
  ]);
});
