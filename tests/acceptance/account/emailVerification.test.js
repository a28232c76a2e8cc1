import { applyActionCode } from "firebase/auth";
import { EMULATOR_PROJECT_ID } from "../../../dev/emulatorConfig.js";
import { expectText, fill, press } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { createId, createUserClient, TEST_PASSWORD } from "../../support/clients.js";
import { renderScreen } from "../../support/renderScreen.js";

let owner;

beforeEach(async () => {
  ({ owner } = await createTestBusiness({ isEmailVerified: false, gateway: "midtrans" }));
});

/** Opens the newest link that the Auth emulator has for `email`. */
async function openVerificationLink(email) {
  const { host, port } = owner.auth.emulatorConfig;
  const response = await fetch(
    `http://${host}:${port}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`,
  );
  const { oobCodes } = await response.json();
  await applyActionCode(owner.auth, oobCodes.findLast((code) => code.email === email).oobCode);
}

async function submitEmailCorrection(email) {
  await press("Salah ketik?");
  await fill("Email", email);
  await fill("Kata sandi Anda", TEST_PASSWORD);
  await press("Simpan email");
}

test("the listing form opens only after the link was opened", async () => {
  await renderScreen(owner, "ListingForm");
  await press("Kirim tautan");
  await expectText("Cek email Anda");
  await press("Saya sudah verifikasi");
  await expectText("Email belum terverifikasi. Buka dulu tautan di email Anda.");

  await openVerificationLink(owner.email);
  await press("Saya sudah verifikasi");
  await fill("Nama barang", "Hanger");
  await fill("Harga, termasuk ongkir", "1500");
  await fill("Stok", "4");
  await press("Simpan barang");

  await expectText("Barang tersimpan");
});

test("an owner corrects a mistyped address, and verifies the new one", async () => {
  const email = `${createId()}@lipat.test`;
  await renderScreen(owner, "Account");
  await press("Verifikasi email");

  await submitEmailCorrection(email);
  await expectText("Email diperbarui");
  await expectText(email);
  await press("Kirim tautan");
  await expectText("Kirim ulang");
  await openVerificationLink(email);
  await press("Saya sudah verifikasi");

  await expectText("Email terverifikasi");
});

test("another account's address is rejected", async () => {
  const { email } = await createUserClient();
  await renderScreen(owner, "EmailVerification");

  await submitEmailCorrection(email);

  await expectText("Email ini dipakai akun lain.");
});
