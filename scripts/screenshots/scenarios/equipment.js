export const scenarios = [
  {
    name: "machines",
    login: "operator",
    async run({ pressTab, press, capture }) {
      await pressTab("Mesin");
      await capture("machines");
      await press("Mulai pakai");
      await capture("machine-start");
      await press("Tutup");
      await press("Mesin cuci 1");
      await capture("machine-detail");
      await press("Tandai rusak");
      await capture("machine-fault");
      await press("Tutup");
      await press("Ubah mesin");
      await capture("machine-form");
    },
  },
  {
    name: "stock",
    login: "owner",
    async run({ openRoute, press, fill, capture, waitForText }) {
      await openRoute("Equipment", { section: "stock" });
      await capture("stock");
      await press("Tambah barang");
      await capture("stock-form");
      await press("Tutup");
      await press("Deterjen cair");
      await capture("stock-detail");
      await press("Arsipkan");
      await capture("archive-confirmation");
      await press("Batal");
      await press("Ubah");
      await capture("stock-edit");
      await press("Tutup");
      await press("Koreksi");
      await press("Perbarui stok");
      await capture("stock-correction");
      await press("Tutup");
      await press("Pakai");
      await fill("Jumlah dipakai", "8");
      await press("Perbarui stok");
      await waitForText("Stok hanya tersisa");
      await capture("stock-use");
    },
  },
  {
    name: "archive-and-receiving",
    login: "owner",
    async run({ openRoute, press, fill, capture }) {
      await openRoute("EquipmentArchive", { section: "stock" });
      await capture("archive");
      await press("Pemutih");
      await capture("archived-item");
      await openRoute("StockItemDetail", { itemId: "detergent" });
      await press("Terima");
      await fill("Jumlah diterima", "20");
      await fill("Total harga beli (opsional)", "240000");
      await capture("stock-receiving");
    },
  },
  {
    name: "states",
    login: "organizer",
    async run({ openRoute, press, capture }) {
      await openRoute("Equipment");
      await capture("machines-empty");
      await press("Stok");
      await capture("stock-empty");
    },
  },
];
