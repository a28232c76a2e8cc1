async function pressOrderAction({ openRoute, press }, orderId, label) {
  await openRoute("OrderDetail", { orderId });
  await press("Tindakan lain");
  await press(label);
}

export const scenarios = [
  {
    name: "edit",
    login: "cashier",
    async run(preview) {
      const { page, press, fill, capture } = preview;
      await pressOrderAction(preview, "order-received", "Ubah pesanan");
      await capture("edit");
      await fill("Jumlah Kiloan", "4,2");
      await press(/^Diskon dan poin/);
      await fill("Diskon", "9000");
      await capture("discount-limit");
      await press("Persen");
      await press("10%");
      await capture("discount-percent");
      await press("Pakai potongan");
      await press("Simpan perubahan");
      await page.getByText("Tulis alasan").scrollIntoViewIfNeeded();
      await capture("edit-reason");
    },
  },
  {
    name: "void",
    login: "owner",
    async run({ page, openRoute, press, capture }) {
      await openRoute("OrderDetail", { orderId: "order-delivered-unpaid" });
      await press("Tindakan lain");
      await capture("menu");
      await press(/^Batalkan Tunai/);
      await capture("void");
      await page.getByLabel("Catat ulang dengan benar").last().click();
      await press("QRIS");
      await capture("void-replacement");
      await press("Untuk pesanan");
      await capture("void-order-picker");
    },
  },
  {
    name: "owner",
    login: "owner",
    async run(preview) {
      const { openRoute, press, fill, capture } = preview;
      await pressOrderAction(preview, "order-delivered-unpaid", "Hapus tagihan");
      await capture("write-off");
      await press("Tutup");
      await openRoute("OrderDetail", { orderId: "order-corrected" });
      await press(/^Riwayat/);
      await capture("history");
      await pressOrderAction(preview, "order-received", "Ganti pelanggan");
      await capture("customer-picker");
      await fill("Cari nama atau nomor HP", "Budi Santoso");
      await press(/Budi Santoso/);
      await capture("customer-change");
    },
  },
  {
    name: "customers",
    login: "owner",
    async run({ openRoute, press, fill, capture }) {
      await openRoute("CustomerDetail", { customerId: "rina" });
      await press("Menu pelanggan");
      await press("Gabungkan pelanggan");
      await fill("Cari nama atau nomor HP", "Bu Rina");
      await press(/Bu Rina/);
      await capture("merge");
    },
  },
];
