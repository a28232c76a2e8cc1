import { getBusinessReference } from "../../../functions/src/shared/firebase.js";

export const scenarios = [
  {
    name: "dispatch",
    login: "owner",
    async run({ openRoute, press, capture }) {
      await openRoute("DeliveryList");
      await capture("list");
      await press("Peta kurir");
      await capture("map");
      await press("Riwayat");
      await capture("history");
      await press("Aktif");
      await press("Tugaskan kurir");
      await capture("assign");
    },
  },
  {
    name: "detail",
    login: "cashier",
    async run({ openRoute, press, fill, capture, scrollTo }) {
      await openRoute("DeliveryDetail", { deliveryId: "order-ready-unpaid-dropoff" });
      await capture("detail");
      await press("Batalkan tugas");
      await capture("cancel");
      await press("Jangan batalkan");
      await press("Ubah alamat atau jadwal");
      await scrollTo("Lokasi saya");
      await capture("address");
      await press("Pilih di peta");
      await press("Peta");
      await capture("pin");
      await fill("Koordinat atau tautan peta", "https://maps.app.goo.gl/Xk3v9");
      await capture("pin-short-link");
    },
  },
  {
    name: "request",
    login: "cashier",
    async run({ openRoute, press, capture, runInApp, scrollTo }) {
      await runInApp(({ device }) => {
        device.map.isAvailable = false;
      });
      await openRoute("DeliveryList");
      await press("Kurir");
      await capture("without-map");
      await openRoute("OrderDetail", { orderId: "order-ready-unpaid" });
      await scrollTo("Tambah antar jemput");
      await capture("order-section");
      await openRoute("OrderDetail", { orderId: "order-received" });
      await press("Tambah antar jemput");
      await capture("request");
    },
  },
  {
    name: "driver",
    login: "driver",
    async run({ press, capture, runInApp, scrollTo, waitForText }) {
      await runInApp(({ device }) => {
        device.location.isGranted = false;
      });
      await press("Bertugas");
      await waitForText("Buka pengaturan");
      await capture("driver-denied");
      await runInApp(({ device }) => {
        device.location.isGranted = true;
      });
      await press("Bertugas");
      await capture("driver");
      await press("Gagal");
      await capture("driver-failure");
      await press("Tutup");
      await scrollTo("Cucian belum siap");
      await runInApp(({ device }) =>
        device.pushService.emitMessage({
          title: "Tugas jemput baru",
          body: "Rina · Jl. Kebon Baru No. 3",
        }),
      );
      await capture("driver-banner");
    },
  },
  {
    name: "completion",
    login: "driver",
    async run({ page, press, capture }) {
      await press("Setor ke kasir");
      await capture("driver-held-cash");
      await press("Tutup");
      await page.getByRole("button", { name: "Sudah diantar" }).click();
      await press("Bayar tunai ke saya");
      await capture("driver-done");
    },
  },
  {
    name: "driver-empty",
    login: "driver-2",
    async run({ capture, waitForText }) {
      await waitForText("Belum ada tugas");
      await capture("driver-empty");
    },
  },
  {
    name: "driver-long-values",
    login: "driver-2",
    async run({ capture, waitForText }) {
      const deliveries = getBusinessReference("melati").collection("deliveries");
      const fields = {
        ...(await deliveries.doc("order-ready-unpaid-dropoff").get()).data(),
        driverId: "driver-2",
        customerName: "Raden Ayu Siti Nurhaliza Kusumawardhanie",
        balanceIdr: 125_000_000,
        statusChangedAt: new Date(),
        attempts: [{ driverId: "driver-2", outcome: "done", reason: null, at: new Date() }],
        attemptDriverIds: ["driver-2"],
      };
      await deliveries.doc("long-values").set(fields);
      await waitForText("Sisa Rp125.000.000");
      await capture("driver-long-values");
      await deliveries.doc("long-values").delete();
    },
  },
  {
    name: "states",
    login: "organizer",
    async run({ openRoute, press, capture, pauseFirestore, setOnline }) {
      await openRoute("DeliveryList");
      await capture("empty");
      await press("Peta kurir");
      await capture("no-drivers");
      await pauseFirestore();
      await press("Riwayat");
      await capture("loading", { isLoading: true });
      await setOnline(false);
      await capture("error");
    },
  },
];
