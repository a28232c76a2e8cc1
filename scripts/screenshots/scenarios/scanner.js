import { formatOrderLink } from "../../../domain/orders/orderCode.js";
import { getBusinessReference } from "../../../functions/src/shared/firebase.js";

async function scanCode({ page, runInApp }, text) {
  await page.waitForFunction(() => globalThis.lipatAutomation.controls.device.camera.isScanning());
  await runInApp(({ device }, scannedText) => device.camera.emitScan(scannedText), text);
}

/** Returns a generated order, on which no other scenario depends, preferably an ironed one. */
async function findAdvanceableOrderId() {
  const { docs } = await getBusinessReference("melati")
    .collection("orders")
    .where("status", "in", ["washing", "washed", "ironing", "ironed"])
    .get();
  const generatedOrders = docs.filter(({ id }) => id.startsWith("tbt-"));
  const ironedOrder = generatedOrders.find((order) => order.get("status") === "ironed");
  return (ironedOrder ?? generatedOrders[0]).id;
}

export const scenarios = [
  {
    name: "modes",
    login: "cashier",
    async run(preview) {
      const { openRoute, press, capture, waitForText } = preview;
      await openRoute("Scanner");
      await capture("single");
      await scanCode(preview, "8991234567890");
      await capture("foreign-code");
      await press("Beruntun");
      await capture("batch-empty");
      await scanCode(preview, formatOrderLink("order-ready-unpaid"));
      await waitForText("Serahkan");
      await scanCode(preview, formatOrderLink("order-in-transit"));
      await waitForText("Pesanan sedang dikirim ke cabang lain.");
      const orderId = await findAdvanceableOrderId();
      await scanCode(preview, formatOrderLink(orderId));
      await waitForText("→");
      await capture("batch-log");
    },
  },
  {
    name: "denied",
    login: "operator",
    async run({ openRoute, capture, runInApp, setOnline }) {
      await runInApp(({ device }) => {
        device.camera.isGranted = false;
      });
      await openRoute("Scanner");
      await capture("camera-denied");
      await setOnline(false);
      await capture("offline");
    },
  },
];
