import { registerAccount } from "./account.js";

const INVITE_CODE_PATTERN = /^[A-Z2-9]{4}-[A-Z2-9]{4}$/;

export const scenarios = [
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
];
