import { DEMO_PIN } from "../../../dev/demoLogins.js";
import { registerAccount } from "./account.js";

const INVITE_CODE_PATTERN = /^[A-Z2-9]{4}-[A-Z2-9]{4}$/;

export const scenarios = [
  {
    name: "pin-sign-in",
    login: "owner",
    async run({ openRoute, press, pressTab, capture, waitForText, runInApp, setOnline }) {
      await runInApp((controls) => controls.shareDevice());
      await waitForText("Siapa yang bertugas?");
      await capture("pin-list");
      await press("Sari Wulandari");
      for (const digit of "1111") await press(digit);
      await capture("pin-entry");
      for (const digit of "11") await press(digit);
      await waitForText("PIN salah");
      await capture("pin-wrong");

      await press("Wati Ningsih");
      for (const digit of DEMO_PIN) await press(digit);
      await waitForText("Nanti saja");
      await capture("clock-in-offer");
      await press("Nanti saja");
      await capture("shared-dashboard");
      await pressTab("Pesanan");
      await capture("shared-orders");
      await openRoute("Account");
      await capture("pin-account");
      await press("Ganti PIN");
      await capture("pin-change");
      await press("Tutup");
      await press("Kembali");

      await press("Ganti petugas");
      await setOnline(false);
      await capture("pin-offline");
      await setOnline(true);
      await press("Pilihan lain");
      await press("Masuk dengan email");
      await capture("shared-email");
    },
  },
  {
    name: "shared-devices",
    login: "owner",
    async run({ openRoute, press, capture }) {
      await openRoute("StaffList");
      await press("HP outlet");
      await capture("devices");
      await press("Jadikan HP ini HP outlet");
      await capture("device-register");
      await press("Tutup");
      await press("HP kasir Depok");
      await capture("device-settings");
      await press("Cabut HP outlet");
      await capture("device-revoke");
    },
  },
  {
    name: "pin-setup",
    login: "owner",
    async run({ openRoute, press, capture }) {
      await openRoute("AddStaff");
      await capture("add");
      await openRoute("StaffList");
      await press("Dimas Prasetyo");
      await press("Produksi");
      await capture("access-open-session");
      await press("Ganti PIN");
      await capture("pin-reset");
    },
  },
  {
    name: "invite",
    login: "owner",
    async run(preview) {
      const { page, openRoute, press, fill, capture, waitForText, runInApp, signIn } = preview;
      await openRoute("StaffList");
      await capture("staff");
      await press("Tambah karyawan");
      await capture("add-method");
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
      await capture("join-rejected");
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
];
