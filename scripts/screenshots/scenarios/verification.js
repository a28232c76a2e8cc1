import { registerAccount } from "./account.js";

export const scenarios = [
  {
    name: "email",
    async run(preview) {
      const { openRoute, press, fill, capture, waitForText } = preview;
      await press("Daftarkan usaha");
      await registerAccount(preview);
      await fill("Nama usaha", "Mawar Laundry");
      await fill("Kota", "Denpasar");
      await fill("Nama Anda", "Ayu");
      await press("Lanjut ke cabang pertama");
      await fill("Nama cabang", "Renon");
      await press("WITA");
      await press("Buat usaha");
      await openRoute("EmailVerification");
      await capture("prompt");
      await press("Kirim tautan");
      await waitForText("Cek email Anda");
      await press("Saya sudah verifikasi");
      await waitForText("Email belum terverifikasi");
      await capture("not-verified");
      await press("Salah ketik?");
      await capture("correction");
    },
  },
];
