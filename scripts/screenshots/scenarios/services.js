export const scenarios = [
  {
    name: "edit",
    login: "owner",
    async run({ openRoute, press, fill, capture, setOnline }) {
      await openRoute("ServiceList");
      await capture("list");
      await press("Kiloan");
      await capture("form");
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
      await pauseFirestore();
      await press("Diarsipkan");
      await capture("loading", { isLoading: true });
      await setOnline(false);
      await capture("error");
    },
  },
];
