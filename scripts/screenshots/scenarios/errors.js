/** Returns the snapshot of the first order in Tebet's queue. The Admin SDK loads once the emulators run. */
async function readFirstQueuedOrder() {
  const { getBusinessReference } = await import("../../../functions/src/shared/firebase.js");
  const orders = await getBusinessReference("melati")
    .collection("orders")
    .where("branchId", "==", "tebet")
    .where("status", "==", "received")
    .orderBy("dueAt")
    .limit(1)
    .get();
  return orders.docs[0];
}

export const scenarios = [
  {
    name: "malformed-order",
    login: "cashier",
    async run({ pressTab, openRoute, waitForText, capture }) {
      const order = await readFirstQueuedOrder();
      const lines = order.get("lines");
      await order.ref.update({ lines: [...lines, null] });
      try {
        await pressTab("Pesanan");
        await waitForText("Data ini tidak bisa ditampilkan");
        await capture("row");
        await openRoute("OrderDetail", { orderId: order.id });
        await waitForText("Halaman ini tidak bisa ditampilkan");
        await capture("screen");
      } finally {
        await order.ref.update({ lines });
      }
    },
  },
  {
    name: "stalled-listener",
    login: "cashier",
    async run({ pressTab, pauseFirestore, waitForText, capture }) {
      await pressTab("Pesanan");
      await waitForText("Pilih beberapa");
      await pauseFirestore();
      await waitForText("Data per");
      await capture("stalled");
    },
  },
];
