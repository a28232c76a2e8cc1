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
      await openRoute("ReceivableList");
      await press(/^0812-/);
      await press(/^Terima bayar Rp/);
      await fill("Uang diterima", "500000");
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
    async run({ openRoute, capture }) {
      await openRoute("ReceivableList");
      await capture("empty");
    },
  },
];
