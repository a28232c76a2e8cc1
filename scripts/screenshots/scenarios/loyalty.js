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
    name: "disabled",
    login: "member",
    async run({ page, openRoute, press, capture, waitForText }) {
      await openRoute("Loyalty");
      await press("Ubah aturan poin");
      await page.getByRole("switch").click();
      await press("Simpan aturan");
      await waitForText("Aturan poin tersimpan");
      await capture("disabled");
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
