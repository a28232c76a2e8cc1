import { expectText, press, renderApp } from "../support/app.js";
import { createTestBusiness } from "../support/business.js";
import { openScreen } from "../support/openScreen.js";

let business;

beforeEach(async () => {
  business = await createTestBusiness();
});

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
