export const scenarios = [
  {
    name: "list",
    login: "owner",
    async run({ press, pressTab, capture, waitForText }) {
      await pressTab("Pesanan");
      await press("Pilih cabang");
      await press("Tebet");
      await capture("list-queue");
      await press("Proses");
      await capture("list");
      await press("Pilih beberapa");
      await press(/telat/);
      await capture("list-selection");
      await press("Batal memilih");
      await press("Siap");
      await capture("list-ready");
      await press("Semua");
      await capture("list-all");
      await press("Saring pesanan");
      await press("Belum diambil");
      await capture("list-filter");
      await press("Tampilkan pesanan");
      await capture("list-uncollected");
      await press("Pilih beberapa");
      await press(/Sisa Rp45.000/);
      // The order has a balance, so this changes nothing.
      await press("Serahkan");
      await waitForText("satu per satu");
      await capture("list-selection-result");
    },
  },
  {
    name: "search",
    login: "cashier",
    async run({ pressTab, fill, capture, waitForText }) {
      await pressTab("Pesanan");
      await fill("Nama, nomor HP, atau kode", "0142");
      await waitForText("Masih di laundry");
      await capture("list-search");
      await fill("Nama, nomor HP, atau kode", "Zulkifli");
      await waitForText("Tidak ada yang cocok");
      await capture("list-no-match");
    },
  },
  {
    name: "list-states",
    login: "organizer",
    async run({ press, pressTab, capture, pauseFirestore, setOnline }) {
      await pressTab("Pesanan");
      await capture("list-empty");
      await pauseFirestore();
      await press("Proses");
      await capture("list-loading", { isLoading: true });
      await setOnline(false);
      await capture("list-error");
    },
  },
  {
    name: "detail",
    login: "cashier",
    async run({ openRoute, press, fill, capture }) {
      await openRoute("OrderDetail", { orderId: "order-received" });
      await capture("detail");
      await press("Langsung siap");
      await capture("jump");
      await press("Tutup");
      await press(/^Foto/);
      await capture("photos");
      await press("Tutup");
      await press("Perbesar kode QR");
      await capture("detail-qr-code");
      await press("Tutup");
      await press("Rak belum diisi");
      await capture("rack");
      await press("Tutup");
      await press("Terima bayar");
      await press("QRIS");
      await fill("Jumlah dibayar", "10000");
      await capture("partial-payment");
      await press("Tutup");
      await press("Tindakan lain");
      await capture("detail-menu");
    },
  },
  {
    name: "detail-owner",
    login: "owner",
    async run({ openRoute, press, capture }) {
      await openRoute("OrderDetail", { orderId: "order-ironing" });
      await press("Tindakan lain");
      await press("Batalkan pesanan");
      await capture("cancellation");
      await press("Tutup");
      await openRoute("OrderDetail", { orderId: "order-cancelled" });
      await capture("detail-cancelled");
      await press("Kembalikan dana");
      await capture("refund");
      await press("Tutup");
      await openRoute("OrderDetail", { orderId: "order-written-off" });
      await capture("detail-written-off");
    },
  },
  {
    name: "detail-operator",
    login: "operator",
    async run({ openRoute, press, capture }) {
      await openRoute("OrderDetail", { orderId: "order-ironing" });
      await capture("detail-ironing");
      await press("Riwayat");
      await capture("history");
      await press("Tutup");
      await press("Oleh rekan");
      await capture("colleague");
      await press("Tutup");
      await openRoute("OrderDetail", { orderId: "order-uncollected" });
      await capture("detail-operator");
      await press("Serahkan");
      await capture("handover-operator");
    },
  },
  {
    name: "detail-other-branch",
    login: "cashier-depok",
    async run({ openRoute, capture }) {
      await openRoute("OrderDetail", { orderId: "order-washing" });
      await capture("detail-other-branch");
    },
  },
];
