import { randomUUID } from "node:crypto";
import { DEMO_PASSWORD } from "../../../dev/demoLogins.js";

export async function registerAccount({ press, fill, waitForText }) {
  const login = `budi-${randomUUID().slice(0, 4)}`;
  await waitForText("Langkah 1");
  await fill("Email", `${login}@lipat.test`);
  await fill("Kata sandi", DEMO_PASSWORD);
  await press("Buat akun");
  await waitForText("Langkah 2");
  return login;
}

export const scenarios = [
  {
    name: "sign-in",
    async run({ press, fill, capture, waitForText, setOnline }) {
      await waitForText("Lupa kata sandi?");
      await capture("sign-in");
      await fill("Email", "sari@example.com");
      await fill("Kata sandi", "kata-sandi");
      await press("Masuk");
      await waitForText("Email atau kata sandi salah.");
      await capture("sign-in-rejected");
      await press("Lupa kata sandi?");
      await capture("password-reset");
      await press("Kirim tautan");
      await waitForText("Periksa email Anda");
      await capture("password-reset-sent");
      await press("Kembali untuk masuk");
      await setOnline(false);
      await capture("sign-in-offline");
    },
  },
  {
    name: "registration",
    async run(preview) {
      const { press, fill, capture, openRoute } = preview;
      await press("Daftarkan usaha");
      await capture("register");
      await registerAccount(preview);
      await press("Kembali");
      await capture("welcome");
      await press("Daftarkan usaha");
      await fill("Nama usaha", "Laundry Bersih Wangi Sejahtera Nusantara");
      await fill("Kota", "Denpasar");
      await fill("Nama Anda", "Ni Luh Putu Ayu Saraswati Kusumawardhani");
      await capture("new-business");
      await press("Lanjut ke cabang pertama");
      await fill("Nama cabang", "Renon");
      await press("Buat usaha");
      await capture("first-branch-invalid");
      await press("WITA");
      await capture("first-branch");
      await press("Buat usaha");
      await openRoute("StaffList");
      await capture("staff-only-owner");
      await press("Undangan");
      await capture("invites-empty");
      await press("Nonaktif");
      await capture("staff-empty");
      await openRoute("BranchList");
      await capture("branch-without-location");
      await openRoute("Account");
      await capture("long-names");
      await openRoute("ExpenseCategoryList");
      await capture("categories-empty");
      await openRoute("SharedDeviceList");
      await capture("devices-empty");
    },
  },
  {
    name: "settings",
    login: "owner",
    async run({ openRoute, press, fill, capture, waitForText }) {
      await openRoute("Settings");
      await capture("settings");
      await press("Ubah profil usaha");
      await capture("business-profile");
      await press("Tutup");
      await press("Akun saya");
      await capture("profile");
      for (const [label, name] of [
        ["Ubah nama", "change-name"],
        ["Ganti kata sandi", "change-password"],
      ]) {
        await press(label);
        await capture(name);
        await press("Tutup");
      }
      await press("Hapus akun");
      await waitForText("Semua data usaha dihapus");
      await capture("delete-business");
      await press("Lanjut menghapus");
      await fill("Ketik “Melati Laundry”", "Melati");
      await press("Hapus akun dan usaha");
      await capture("delete-invalid");
      await press("Tutup");
      await openRoute("StaffList");
      await press("Dewi Anggraini (Anda)");
      await press("Produksi");
      await press("Simpan akses");
      await waitForText("Usaha harus punya pemilik aktif");
      await capture("staff-last-owner");
    },
  },
  {
    name: "sign-out",
    login: "cashier",
    async run({ openRoute, press, capture, waitForText }) {
      await openRoute("Account");
      await press("Keluar");
      await waitForText("Sesi kasir Anda masih buka");
      await capture("sign-out");
    },
  },
  {
    name: "startup",
    async run({ pauseFirestore, signIn, capture, setOnline }) {
      await pauseFirestore();
      await signIn("owner");
      await capture("startup-loading", { isLoading: true });
      await setOnline(false);
      await capture("startup-error");
    },
  },
];
