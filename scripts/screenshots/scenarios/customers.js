export const scenarios = [
  {
    name: "list",
    login: "cashier",
    async run({ openRoute, press, fill, capture, waitForText }) {
      await openRoute("CustomerList");
      await capture("list");
      await fill("Nama atau nomor HP", "Raden Ayu Kusumaningrum Hadiwijaya Putri");
      await waitForText("Tidak ada yang cocok");
      await capture("no-match");
      await press("Tambah pelanggan");
      await fill("Nomor HP", "08");
      await press("Simpan pelanggan");
      await capture("form-invalid");
      await fill("Nomor HP", "0812 0000 9999");
      await press("Simpan pelanggan");
      await waitForText("Riwayat pesanan");
      await capture("detail-new");
      await press("Poin");
      await capture("points-empty");
      await press("Kembali");
      await press("Menu pelanggan");
      await press("Hapus pelanggan");
      await capture("delete");
      await press("Hapus pelanggan");
      await waitForText("Putri dihapus");
    },
  },
  {
    name: "detail",
    login: "cashier",
    async run({ openRoute, press, capture }) {
      await openRoute("CustomerDetail", { customerId: "budi" });
      await capture("detail");
      await press("Poin");
      await capture("points");
      await press("Kembali");
      await press("Menu pelanggan");
      await capture("menu");
      await press("Ubah pelanggan");
      await capture("form");
      await press("Tutup");
      await press("Menu pelanggan");
      await press("Hapus pelanggan");
      await capture("delete-rejected");
    },
  },
  {
    name: "namesake",
    login: "cashier",
    async run({ openRoute, press, fill, capture, waitForText }) {
      await openRoute("CustomerList");
      await press("Tambah pelanggan");
      await fill("Nama pelanggan", "rina wulandari");
      await press("Simpan pelanggan");
      await waitForText("sudah terdaftar");
      await capture("namesake");
    },
  },
  {
    name: "inactive",
    login: "cashier",
    async run({ openRoute, press, capture, waitForText }) {
      await openRoute("InactiveCustomers");
      await press("Buka WhatsApp");
      await waitForText("Sapaan dibuka");
      await capture("inactive");
      await press("90 hari");
      await capture("inactive-empty");
    },
  },
  {
    name: "states",
    login: "organizer",
    async run({ openRoute, capture }) {
      await openRoute("CustomerList");
      await capture("empty");
    },
  },
];
