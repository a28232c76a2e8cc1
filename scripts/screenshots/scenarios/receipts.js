import { getBusinessDate } from "../../../domain/businessDate.js";
import { HOUR_MS } from "../../../domain/duration.js";

// The age of the paid demo order "order-ironing", whose day therefore has a closed session.
const PAID_ORDER_AGE_MS = 26 * HOUR_MS;

export const scenarios = [
  {
    name: "preview",
    login: "cashier",
    async run({ openRoute, press, capture, scrollTo }) {
      await openRoute("Receipt", { orderId: "order-received" });
      await capture("receipt");
      await scrollTo("Total");
      await capture("receipt-totals");
      await press("Label kantong");
      await capture("bag-label");
      await press("Nota pelanggan");
      await openRoute("Receipt", { orderId: "order-cancelled" });
      await scrollTo("Perlu dikembalikan");
      await capture("receipt-cancelled");
      const businessDate = getBusinessDate(Date.now() - PAID_ORDER_AGE_MS, "WIB");
      await openRoute("SessionReport", { sessionId: `tebet-${businessDate}` });
      await capture("session-report");
    },
  },
  {
    name: "settings",
    login: "owner",
    async run({ openRoute, press, capture, runInApp }) {
      await openRoute("ReceiptSettings");
      await press("Bluetooth lewat RawBT");
      await capture("settings");
      await press("Ubah teks");
      await capture("text-form");
      await press("Kembali");
      await runInApp(({ device }) => {
        device.linking.openUrl = () => Promise.reject(new Error("No app handles the URL"));
      });
      await press("Tes cetak");
      await capture("missing-printer-app");
    },
  },
  {
    name: "states",
    login: "operator",
    async run({ openRoute, capture, scrollTo, pauseFirestore, setOnline }) {
      await openRoute("Receipt", { orderId: "order-ironed" });
      await scrollTo("Total");
      await capture("receipt-operator");
      await pauseFirestore();
      await openRoute("Receipt", { orderId: "order-delivered" });
      await capture("loading", { isLoading: true });
      await setOnline(false);
      await capture("error");
    },
  },
];
