export const scenarios = [
  {
    name: "owner",
    login: "owner",
    async run({ waitForText, capture, scrollTo, press, setOnline }) {
      await waitForText(/\d telat/);
      await capture("owner");
      await scrollTo("Cabang hari ini");
      await capture("owner-branches");
      await press("Pilih cabang");
      await capture("branch-picker");
      await press("Depok");
      await capture("owner-branch");
      await setOnline(false);
      await capture("offline");
      await press("Pilih cabang");
      await press("Semua cabang");
      await capture("cached");
    },
  },
  ...["cashier", "operator"].map((role) => ({
    name: role,
    login: role,
    async run({ waitForText, capture }) {
      await waitForText(/\d telat/);
      await capture(role);
    },
  })),
  {
    name: "setup",
    login: "organizer",
    async run({ waitForText, capture }) {
      await waitForText("Siapkan usaha Anda");
      await capture("setup");
    },
  },
  {
    name: "states",
    login: "owner",
    async run({ waitForText, capture, press, pauseFirestore, setOnline }) {
      await waitForText("Cabang hari ini");
      await pauseFirestore();
      await press("Pilih cabang");
      await press("Depok");
      await capture("loading", { isLoading: true });
      await setOnline(false);
      await capture("error");
    },
  },
];
