export const scenarios = [
  {
    name: "lists",
    login: "owner",
    async run({ openRoute, press, capture }) {
      await openRoute("ReceivableList");
      await capture("by-customer");
      await press("Per umur tagihan");
      await capture("by-age");
    },
  },
  {
    name: "allocation",
    login: "cashier",
    async run({ openRoute, press, fill, capture }) {
      await openRoute("CustomerBalance", { customerId: "budi" });
      await capture("customer");
      await press(/^Terima bayar Rp/);
      await fill("Uang diterima", "50000");
      await capture("allocation");
    },
  },
  {
    name: "payment",
    login: "cashier-depok",
    async run({ openRoute, press, fill, capture, waitForText }) {
      await openRoute("CustomerList");
      await press("Tambah pelanggan");
      await fill("Nama pelanggan", "Kost Melati");
      await press("Simpan pelanggan");
      await press("Buat pesanan");
      await press("Kiloan");
      await fill("Jumlah Kiloan", "3,5");
      await press("Lanjut bayar");
      await press("Bayar nanti");
      await waitForText("Pesanan tersimpan");
      await openRoute("CustomerList");
      await press("Kost Melati");
      await press("Bayar");
      await press(/^Terima bayar Rp/);
      await fill("Uang diterima", "50000");
      await press("Catat pembayaran");
      await waitForText("Pembayaran tercatat");
      await capture("paid");
      await press("Selesai");
      await capture("customer-settled");
    },
  },
  {
    name: "states",
    login: "organizer",
    async run({ openRoute, press, capture, pauseFirestore, setOnline }) {
      await openRoute("ReceivableList");
      await capture("empty");
      await pauseFirestore();
      await press("Per umur tagihan");
      await capture("loading", { isLoading: true });
      await setOnline(false);
      await capture("error");
    },
  },
];
