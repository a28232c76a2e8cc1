/** @jest-environment-options {"isTriggerless": true} */
import { expectText, fill, press, renderApp } from "../support/app.js";
import { createTestBusiness } from "../support/business.js";
import { renderScreen } from "../support/renderScreen.js";
import { addCashSession } from "../support/trading.js";
import { waitForCall } from "../support/waitForCall.js";

let business;

beforeEach(async () => {
  business = await createTestBusiness();
});

test("the owner sends an invite by WhatsApp", async () => {
  const { device } = await renderScreen(business.owner, "InviteStaff");

  await press("Produksi");
  await press("Buat kode undangan");
  await press("Kirim lewat WhatsApp");

  expect(decodeURIComponent(await waitForCall(device.linking.openUrl))).toMatch(
    /Melati Laundry sebagai Produksi di Tebet.*\n[A-Z2-9]{4}-[A-Z2-9]{4}\n/s,
  );
});

test("the owner revokes a pending invite", async () => {
  await business.seed("pendingInvites/ABCD2345", {
    role: "driver",
    branchId: "depok",
    expiresAt: new Date("2099-01-01"),
  });
  await renderScreen(business.owner, "StaffList");
  await press("Undangan");

  await press("ABCD-2345");
  await press("Cabut undangan");
  await press("Ya, cabut undangan");

  await expectText("Tidak ada undangan aktif");
});

test("the owner changes a role and a branch", async () => {
  const cashier = await business.addStaff("cashier");
  await renderScreen(business.owner, "StaffList");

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

test("the owner is told when another owner has changed the access", async () => {
  const cashier = await business.addStaff("cashier");
  await renderScreen(business.owner, "StaffList");
  await press("Sari");
  await press("Kurir");
  await business.seed(`staff/${cashier.userId}`, { active: false });

  await press("Simpan akses");

  await expectText(/^Pemilik lain baru saja mengubah akses ini/);
  expect((await business.read(`staff/${cashier.userId}`)).active).toBe(false);
});

test("changing a cashier's access offers to close their open cash session", async () => {
  await addCashSession(await business.addStaff("cashier"));
  await renderScreen(business.owner, "StaffList");
  await press("Sari");

  await press("Kurir");

  await expectText("Tutup kasir");
});

test("the owner gives a PIN to staff who have an email", async () => {
  await business.addStaff("cashier");
  await renderScreen(business.owner, "StaffList");
  await press("Sari");

  await press("Beri PIN");
  await fill("PIN baru", "730551");
  await press("Simpan PIN");

  await expectText("Ganti PIN");
});

test("deactivated staff leave for another business", async () => {
  await renderApp(await business.addStaff("driver", { active: false }));

  await press("Pindah ke usaha lain");
  await press("Tinggalkan usaha");

  await expectText("Akun Anda belum terhubung ke usaha mana pun.");
});
