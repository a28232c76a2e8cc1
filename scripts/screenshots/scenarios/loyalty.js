export const scenarios = [
  {
    name: "settings",
    login: "owner",
    async run({ openRoute, press, capture }) {
      await openRoute("Loyalty");
      await capture("overview");
      await press("Ubah aturan poin");
      await capture("rate");
      await press("Tutup");
      await press("Gratis kiloan 3 kg");
      await capture("reward");
      await press("Hapus");
      await capture("reward-delete");
    },
  },
  {
    name: "states",
    login: "organizer",
    async run({ openRoute, capture }) {
      await openRoute("Loyalty");
      await capture("empty");
    },
  },
];
