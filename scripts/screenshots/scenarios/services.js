export const scenarios = [
  {
    name: "edit",
    login: "owner",
    async run({ openRoute, press, fill, capture, setOnline, scrollTo }) {
      await openRoute("ServiceList");
      await capture("list");
      await press("Atur daftar harga");
      await press("Urutan favorit");
      await capture("favorites");
      await press("Tutup");
      await press(/^per kg · min/);
      await capture("form");
      await scrollTo("Perlu dicuci");
      await capture("form-branches");
      await press("Pilih gambar");
      await capture("illustrations");
      await press("Keranjang");
      await fill("Nama layanan", "");
      await press("Simpan layanan");
      await setOnline(false);
      await capture("form-invalid-offline");
      await press("Kembali");
      await capture("form-discard");
    },
  },
  {
    name: "states",
    login: "organizer",
    async run({ openRoute, press, capture, pauseFirestore, setOnline }) {
      await openRoute("ServiceList");
      await capture("empty");
      await press("Pakai daftar harga contoh");
      await capture("starter");
      await openRoute("FragranceList");
      await capture("fragrances");
      await openRoute("PricingSettings");
      await press("Rp500");
      await capture("rounding");
      await pauseFirestore();
      await openRoute("ArchivedServices");
      await capture("loading", { isLoading: true });
      await setOnline(false);
      await capture("error");
    },
  },
];
