import { formatOrderLink } from "../../../domain/orders/orderCode.js";

/** Returns orders that no other scenario opens. The Admin SDK loads once the emulators run. */
async function listOpenBekasiOrderIds() {
  const { getBusinessReference } = await import("../../../functions/src/shared/firebase.js");
  const orders = await getBusinessReference("melati")
    .collection("orders")
    .where("branchId", "==", "bekasi")
    .where("status", "in", ["received", "washing", "washed", "ready"])
    .limit(3)
    .get();
  return orders.docs.map(({ id }) => id);
}

export const scenarios = [
  {
    name: "batch",
    login: "cashier-bekasi",
    async run({ openRoute, press, pressTab, capture, waitForText, runInApp, signIn, scrollTo }) {
      const orderIds = await listOpenBekasiOrderIds();
      await openRoute("TransferList");
      await capture("empty");
      await press("Pindai dan kirim");
      await capture("batch-empty");
      for (const [index, orderId] of orderIds.entries()) {
        await runInApp(
          (controls, text) => controls.device.camera.emitScan(text),
          formatOrderLink(orderId),
        );
        await waitForText(`Kirim ${index + 1} pesanan`);
      }
      await capture("batch");
      await press(`Kirim ${orderIds.length} pesanan`);
      await press("Depok");
      await capture("destination");
      await press("Kirim ke Depok");
      await waitForText("Sedang dikirim dari Bekasi");
      await capture("outgoing");
      await press("Tarik");
      await capture("recall");
      await press("Batal");

      await signIn("cashier-depok");
      await pressTab("Menu");
      await press("Antarcabang");
      await press("Terima semua");
      await capture("receive-all");
      await press("Batal");
      await openRoute("OrderDetail", { orderId: orderIds[0] });
      await waitForText("Sedang dikirim ke Depok");
      await press("Terima");
      await press("Kirim balik ke Bekasi");
      await capture("send-back");
      await press("Tutup");
      await scrollTo("Kirim balik ke Bekasi");
      await capture("order-history");
      await press("Kembali");
      await capture("incoming");
    },
  },
  {
    name: "owner",
    login: "owner",
    async run({ openRoute, press, capture, waitForText, pauseFirestore, setOnline }) {
      await openRoute("OrderDetail", { orderId: "order-in-transit" });
      await waitForText("Sedang dikirim ke Depok");
      await capture("order-in-transit");
      await openRoute("TransferList");
      await capture("all-branches");
      await pauseFirestore();
      await press("Pilih cabang");
      await press("Tebet");
      await capture("loading", { isLoading: true });
      await setOnline(false);
      await capture("error");
    },
  },
  {
    name: "single-branch",
    login: "organizer",
    async run({ openRoute, capture }) {
      await openRoute("TransferList");
      await capture("single-branch");
    },
  },
];
