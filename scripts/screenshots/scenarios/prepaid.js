export const scenarios = [
  {
    name: "sale",
    login: "cashier",
    async run({ openRoute, press, capture, waitForText }) {
      // No other scenario takes a payment from this customer, which a deposit would cover.
      await openRoute("CustomerDetail", { customerId: "customer-15" });
      await capture("customer");
      await press("Jual paket");
      await capture("package-picker");
      await press("Tutup");
      await press("Isi deposit");
      await press("100.000");
      await capture("top-up");
      await press("Deposit Hemat");
      await capture("sale-payment");
      await press("Terima dan isi deposit");
      await waitForText("Deposit terisi");
      await capture("sale-result");
    },
  },
  {
    name: "package-order",
    login: "cashier",
    async run({ openRoute, press, fill, capture, waitForText }) {
      await openRoute("NewOrder", { customerId: "customer-12" });
      await fill("Jumlah Kiloan", "3,5");
      await capture("order-package");
      await press("Lanjut bayar");
      await press("50.000");
      await capture("order-change");
      await press("Terima dan simpan");
      await waitForText("Pesanan tersimpan");
      await capture("order-saved");
    },
  },
  {
    name: "deposit-order",
    login: "cashier",
    async run({ openRoute, press, fill, capture }) {
      await openRoute("NewOrder", { customerId: "customer-21" });
      await fill("Jumlah Kiloan", "7,1");
      await press("Lanjut bayar");
      await capture("order-deposit");
    },
  },
  {
    name: "history",
    login: "owner",
    async run({ openRoute, press, capture }) {
      await openRoute("PrepaidHistory", { customerId: "customer-24" });
      await capture("history-deposit");
      await press("Kelola deposit");
      await press("Cairkan deposit");
      await capture("payout");
      await press("Tutup");
      await press("Kelola deposit");
      await press("Sesuaikan deposit");
      await capture("adjust-deposit");
      await press("Tutup");
      await openRoute("PrepaidHistory", { customerId: "customer-18" });
      await capture("history-expired");
      await press("Kelola Paket Anak Kos");
      await press("Perpanjang paket");
      await capture("extend");
      await press("Tutup");
      await openRoute("PrepaidHistory", { customerId: "budi" });
      await press("Kelola Paket Kiloan 50 kg");
      await press("Sesuaikan sisa paket");
      await capture("adjust-package");
      await press("Tutup");
      await openRoute("OrderDetail", { orderId: "prepaid-5" });
      await capture("order-detail");
      await openRoute("PrepaidReceipt", { prepaidEntryId: "prepaid-1" });
      await capture("receipt");
      await press("Menu nota");
      await press("Batalkan nota");
      await capture("void");
    },
  },
  {
    name: "overview",
    login: "owner",
    async run({ openRoute, press, capture }) {
      await openRoute("Prepaid");
      await capture("overview");
      await press("Akan berakhir");
      await capture("expiring");
      await openRoute("PackageList");
      await capture("catalog");
      await openRoute("PackageForm", { packageId: "kiloan-50" });
      await capture("package-form");
    },
  },
  {
    name: "states",
    login: "organizer",
    async run({ openRoute, press, capture }) {
      await openRoute("Prepaid");
      await capture("empty");
      await openRoute("PackageForm", { packageId: null });
      await press("Simpan paket");
      await capture("package-form-invalid");
    },
  },
];
