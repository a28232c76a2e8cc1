import { setCheckoutReceived, setCheckoutShipment } from "../../../data/marketplace/checkouts.js";
import { getCheckoutStage } from "../../../domain/marketplace/fulfillment.js";
import { createTestBusiness } from "../../support/business.js";
import { readDocument } from "../../support/database.js";
import { expectRejection } from "../../support/errors.js";
import { addProduct, createSeller, startCheckout } from "../../support/marketplace.js";
import {
  postNotification,
  setGatewayStatus,
  submitPaymentPage,
} from "../../support/paymentGateway.js";

const SHIPMENT = { courier: "JNE", trackingNumber: "JT123" };

let seller;
let buyer;
let sale;

beforeAll(async () => {
  seller = await createSeller();
  buyer = (await createTestBusiness()).owner;
});

beforeEach(async () => {
  sale = await startCheckout(buyer, await addProduct(seller));
});

function setShipment(shipment, caller = seller.owner) {
  return setCheckoutShipment(caller, { checkoutId: sale.checkoutId, shipment });
}

function setReceived(isReceived, caller = buyer) {
  return setCheckoutReceived(caller, { checkoutId: sale.checkoutId, isReceived });
}

async function readProgress() {
  const checkout = await readDocument(`checkouts/${sale.checkoutId}`);
  return { stage: getCheckoutStage(checkout), awaitsShipment: checkout.awaitsShipment };
}

test("an unpaid checkout cannot be shipped", async () => {
  await expectRejection(setShipment(SHIPMENT), "checkout/not-paid");
});

test("an unpaid checkout cannot be received", async () => {
  await expectRejection(setReceived(true), "checkout/not-paid");
});

describe("a paid checkout", () => {
  beforeEach(() => submitPaymentPage(sale.paymentUrl));

  test("awaits shipment again when its shipment is taken back", async () => {
    await setShipment(SHIPMENT);
    expect(await readProgress()).toEqual({ stage: "shipped", awaitsShipment: false });

    await setShipment(null);

    expect(await readProgress()).toEqual({ stage: "paid", awaitsShipment: true });
  });

  test("can be received without a recorded shipment", async () => {
    await setReceived(true);

    expect(await readProgress()).toEqual({ stage: "received", awaitsShipment: false });
  });

  test("keeps its shipment once it is received", async () => {
    await setShipment(SHIPMENT);
    await setReceived(true);

    await expectRejection(setShipment(null), "checkout/already-received");
  });

  test("is shipped again when its receipt is taken back", async () => {
    await setShipment(SHIPMENT);
    await setReceived(true);

    await setReceived(false);

    expect(await readProgress()).toEqual({ stage: "shipped", awaitsShipment: false });
  });

  test("awaits no shipment after a reversal", async () => {
    await postNotification(await setGatewayStatus(sale.paymentUrl, "refund"));

    expect(await readProgress()).toEqual({ stage: "paid", awaitsShipment: false });
  });

  test("cannot be shipped by its buyer", async () => {
    await expectRejection(setShipment(SHIPMENT, buyer), "access/denied");
  });

  test("cannot be received by its seller", async () => {
    await expectRejection(setReceived(true, seller.owner), "access/denied");
  });
});
