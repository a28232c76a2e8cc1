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
import { openScreen } from "../support/openScreen.js";

let business;

beforeEach(async () => {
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

describe("staff", () => {
  test("the owner sends an invite by WhatsApp", async () => {
    const { device } = await openScreen(business.owner, "InviteStaff");

    await press("Produksi");
    await press("Buat kode undangan");
    await press("Kirim lewat WhatsApp");

    expect(decodeURIComponent(device.linking.openUrl.calls[0])).toMatch(
      /Melati Laundry sebagai Produksi di Tebet.*\n[A-Z2-9]{4}-[A-Z2-9]{4}\n/s,
    );
  });

  test("the owner revokes a pending invite", async () => {
    await business.seed("pendingInvites/ABCD2345", {
      role: "driver",
      branchId: "depok",
      expiresAt: new Date("2099-01-01"),
    });
    await openScreen(business.owner, "StaffList");
    await press("Undangan");

    await press("ABCD-2345");
    await press("Cabut undangan");
    await press("Ya, cabut undangan");

    await expectText("Tidak ada undangan aktif");
  });

  test("the owner changes a role and a branch", async () => {
    const cashier = await business.addStaff("cashier");
    await openScreen(business.owner, "StaffList");

    await press("Sari");
    await press("Kurir");
    await press("Cabang");
    await press("Depok");
    await press("Simpan akses");

    await expectText("Akses Sari tersimpan");
    expect(await business.read(`staff/${cashier.userId}`)).toMatchObject({
      role: "driver",
      branchId: "depok",
    });
  });

  test("deactivated staff leave for another business", async () => {
    await renderApp(await business.addStaff("driver", { active: false }));

    await press("Pindah ke usaha lain");
    await press("Tinggalkan usaha");

    await expectText("Akun Anda belum terhubung ke usaha mana pun.");
  });
});

describe("branches", () => {
  test("the owner adds a branch with the suggested prefix", async () => {
    await openScreen(business.owner, "BranchForm");

    await fill("Nama cabang", "Denpasar");
    await press("WITA");
    await press("Simpan cabang");

    await expectText("Cabang tersimpan");
    expect(await business.list("branches")).toContainEqual(
      expect.objectContaining({ name: "Denpasar", codePrefix: "DNP", timeZone: "WITA" }),
    );
  });

  test("a typed prefix replaces the suggestion, and is refused when taken", async () => {
    await openScreen(business.owner, "BranchForm");

    await fill("Awalan kode pesanan", "tbt");
    await fill("Nama cabang", "Denpasar");
    await press("WITA");
    await press("Simpan cabang");

    await expectText("Awalan TBT sudah dipakai cabang lain.");
  });

  test("the owner changes a geofence", async () => {
    await openScreen(business.owner, "BranchList");

    await press("Depok");
    await fill("Radius absensi", "250");
    await press("Simpan cabang");

    await expectText("Radius 250 m");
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
    await openScreen(driver, "Account");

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

  test("deletion refuses a wrong password", async () => {
    await renderApp(await business.addStaff("driver", { active: false }));
    await press("Hapus akun");

    await fillDeletion({ password: "wrong-password", confirmation: "HAPUS" });
    await press("Hapus akun selamanya");

    await expectText("Kata sandi salah.");
  });

  test("the only owner types the business's name to delete, and is signed out", async () => {
    await openScreen(business.owner, "Account");
    await press("Hapus akun");
    await expectText("Semua data usaha dihapus");

    await fillDeletion({ password: TEST_PASSWORD, confirmation: "Melati Laundry" });
    await press("Hapus akun dan usaha");

    await expectText("Lupa kata sandi?");
  });
});
