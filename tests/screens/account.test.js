import { signInUser } from "../../data/account/auth.js";
import { createInvite } from "../../data/staff/staff.js";
import { expectText, fill, findLabel, press, pressTab, renderApp } from "../support/app.js";
import { createTestBusiness } from "../support/business.js";
import {
  createId,
  createTestFirebase,
  createUserClient,
  TEST_PASSWORD,
} from "../support/clients.js";
import { renderScreen } from "../support/renderScreen.js";

let business;

beforeAll(async () => {
  business = await createTestBusiness();
});

describe("signing in", () => {
  test("a wrong password shows the cause and keeps the form", async () => {
    await renderApp(null);

    await fill("Email", business.owner.email);
    await fill("Kata sandi", "wrong-password");
    await press("Masuk");

    await expectText("Email atau kata sandi salah.");
    expect((await findLabel("Email")).props.value).toBe(business.owner.email);
  });

  test("the language switch translates the screen", async () => {
    await renderApp(null);

    await press("English");

    await expectText("Forgot your password?");
  });

  test("a password reset does not reveal that an email is unknown", async () => {
    await renderApp(null);
    await fill("Email", "Unknown@lipat.test");

    await press("Lupa kata sandi?");
    await press("Kirim tautan");

    await expectText(/^Jika unknown@lipat.test terdaftar/);
  });
});

describe("registration", () => {
  test("resumes for an account that has no business", async () => {
    await renderApp(await createUserClient());

    await press("Daftarkan usaha");

    await expectText("Langkah 2 dari 3");
  });

  test("a new user joins with an invite code", async () => {
    const input = { requestId: createId(), role: "driver", branchId: "depok" };
    const { code } = await createInvite(business.owner, input);
    await renderApp(null);
    await press("Pakai kode undangan");
    await expectText("Mulai dari akun Anda");
    await fill("Email", `${createId()}@lipat.test`);
    await fill("Kata sandi", TEST_PASSWORD);
    await press("Buat akun");

    await fill("Kode undangan", code.toLowerCase());
    await fill("Nama Anda", "Budi");
    await press("Gabung");

    await pressTab("Menu");
    await expectText("Kurir · Melati Laundry");
  });
});

describe("the account", () => {
  async function fillDeletion({ password, confirmation }) {
    await press("Lanjut menghapus");
    await fill("Kata sandi", password);
    await fill(`Ketik “${confirmation}”`, confirmation);
  }

  test("a changed password signs in", async () => {
    const driver = await business.addStaff("driver");
    await renderScreen(driver, "Account");

    await press("Ganti kata sandi");
    await fill("Kata sandi sekarang", TEST_PASSWORD);
    await fill("Kata sandi baru", "another-password");
    await press("Simpan kata sandi");

    await expectText("Kata sandi diganti");
    const { user } = await signInUser(createTestFirebase(), {
      email: driver.email,
      password: "another-password",
    });
    expect(user.uid).toBe(driver.userId);
  });

  test("deletion rejects a wrong password", async () => {
    await renderApp(await business.addStaff("driver", { active: false }));
    await press("Hapus akun");

    await fillDeletion({ password: "wrong-password", confirmation: "HAPUS" });
    await press("Hapus akun selamanya");

    await expectText("Kata sandi salah.");
  });

  test("the only owner types the business's name to delete, and is signed out", async () => {
    await renderScreen((await createTestBusiness()).owner, "Account");
    await press("Hapus akun");
    await expectText("Semua data usaha dihapus");

    await fillDeletion({ password: TEST_PASSWORD, confirmation: "Melati Laundry" });
    await press("Hapus akun dan usaha");

    await expectText("Lupa kata sandi?");
  });
});
