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
    async run({ openRoute, press, capture, scrollTo }) {
      await openRoute("DeliveryDetail", { deliveryId: "order-ready-unpaid-dropoff" });
      await capture("detail");
      await press("Batalkan tugas");
      await capture("cancel");
      await press("Tetap lanjutkan");
      await press("Ubah alamat");
      await scrollTo("Lokasi saya");
      await capture("address");
      await press("Pilih di peta");
      await press("Peta");
      await capture("pin");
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
    async run({ page, capture }) {
      await page.getByRole("button", { name: "Sudah diantar" }).click();
      await capture("driver-done");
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
