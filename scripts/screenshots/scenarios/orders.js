export const scenarios = [
  {
    name: "list",
    login: "owner",
    async run({ press, pressTab, fill, capture, waitForText }) {
      await pressTab("Pesanan");
      await press("Pilih cabang");
      await press("Tebet");
      await capture("list");
      await press("Tanggal pesanan");
      await capture("list-date");
      await press("Semua tanggal");
      await press("Telat");
      await capture("list-overdue");
      await press("Pengembalian dana");
      await capture("list-refund-due");
      await press("Belum diambil");
      await capture("list-uncollected");
      await press("Pilih beberapa");
      await press(/Selimut 3 pcs/);
      await capture("list-selection");
      // The order has a balance, so this reports a failure and changes nothing.
      await press("Serahkan");
      await waitForText("perlu diperiksa");
      await capture("list-selection-result");
      await press("Selesai");
      await fill("Nama, nomor HP, atau kode", "0142");
      await waitForText("Hasil dari semua");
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
      await press("Dicuci");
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
      await press("Koreksi layanan");
      await fill("Jumlah Kiloan", "4,2");
      await capture("correction");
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
      await openRoute("OrderDetail", { orderId: "order-in-transit" });
      await capture("detail-in-transit");
      await openRoute("OrderDetail", { orderId: "order-ready-unpaid" });
      await press("Serahkan");
      await capture("handover");
    },
  },
  {
    name: "detail-operator",
    login: "operator",
    async run({ openRoute, capture }) {
      await openRoute("OrderDetail", { orderId: "order-ready-unpaid" });
      await capture("detail-operator");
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
