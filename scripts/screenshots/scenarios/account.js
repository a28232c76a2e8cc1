import { randomUUID } from "node:crypto";
import { DEMO_PASSWORD } from "../../../dev/demoLogins.js";

const INVITE_CODE_PATTERN = /^[A-Z2-9]{4}-[A-Z2-9]{4}$/;

async function registerAccount({ press, fill, waitForText }) {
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
      await capture("sign-in-refused");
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
    },
  },
  {
    name: "invite",
    login: "owner",
    async run(preview) {
      const { page, openRoute, press, fill, capture, waitForText, runInApp, signIn } = preview;
      await openRoute("StaffList");
      await capture("staff");
      await press("Undang karyawan");
      await capture("invite");
      await press("Buat kode undangan");
      const code = await page.getByText(INVITE_CODE_PATTERN).textContent();
      await capture("invite-code");
      await press("Cabut undangan");
      await capture("invite-revoke");
      await press("Batal");
      await press("Selesai");
      await press("Undangan");
      await capture("invites");

      await runInApp((controls) => controls.firebase.auth.signOut());
      await press("Pakai kode undangan");
      const login = await registerAccount(preview);
      await fill("Kode undangan", "ABCD-2345");
      await fill("Nama Anda", "Budi Hartono");
      await press("Gabung");
      await waitForText("Kode tidak dikenal");
      await capture("join-refused");
      await fill("Kode undangan", code);
      await press("Gabung");
      await openRoute("Settings");
      await capture("settings-cashier");

      await signIn("owner");
      await preview.pressTab("Menu");
      await press("Karyawan");
      await press("Budi Hartono");
      await capture("staff-access");
      await page.getByRole("switch").last().click();
      await press("Simpan akses");
      await waitForText("Akses Budi Hartono tersimpan");

      await signIn(login);
      await waitForText("Akun Anda dinonaktifkan");
      await capture("deactivated");
      await press("Pindah ke usaha lain");
      await capture("leave-business");
      await press("Batal");
      await press("Hapus akun");
      await capture("delete-staff");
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
    name: "branches",
    login: "owner",
    async run({ openRoute, press, fill, capture, waitForText }) {
      await openRoute("BranchList");
      await capture("branches");
      await press("Depok");
      await capture("branch-edit");
      await press("Kembali");
      await press("Tambah cabang");
      await fill("Nama cabang", "Tebet Barat");
      await press("WIB");
      await capture("branch-new");
      await fill("Awalan kode pesanan", "TBT");
      await press("Simpan cabang");
      await waitForText("sudah dipakai cabang lain");
      await capture("branch-refused");
    },
  },
];
