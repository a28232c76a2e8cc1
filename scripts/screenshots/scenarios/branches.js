export const scenarios = [
  {
    name: "edit",
    login: "owner",
    async run({ openRoute, press, fill, capture, waitForText, scrollTo }) {
      await openRoute("BranchList");
      await capture("branches");
      await press("Tebet");
      await capture("branch-edit");
      await scrollTo("Hari buka");
      await capture("branch-hours");
      await press("Pindai stiker QRIS");
      await capture("branch-qris");
      await press("Tutup");
      await press("Kembali");
      await press("Tambah cabang");
      await fill("Nama cabang", "Tebet Barat");
      await press("WIB");
      await scrollTo("Nama cabang");
      await capture("branch-new");
      await fill("Awalan kode pesanan", "TBT");
      await press("Simpan cabang");
      await waitForText("sudah dipakai cabang lain");
      await capture("branch-rejected");
    },
  },
];
