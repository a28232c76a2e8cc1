import { screen, waitFor } from "@testing-library/react-native";
import { saveDuesPlan } from "../../data/community/commands.js";
import { expectNoText, expectText, fill, findLabel, press, renderApp } from "../support/app.js";
import { createTestCommunity, CURRENT_PERIOD, TWO_OVERDUE_MONTHS } from "../support/community.js";

async function openAsManager(options, routeName, params) {
  const community = await createTestCommunity(options);
  const app = await renderApp(community.manager);
  await app.openRoute(routeName, params);
  return app;
}

function listOpenedUrls(device) {
  return device.linking.openUrl.calls.map(decodeURIComponent);
}

test("two taps in the matrix mark a bill paid", async () => {
  await openAsManager(
    { addRecords: (builder) => builder.issueNextDues(new Date()) },
    "CommunityMatrix",
  );

  await press(/^Cemara Wash, /);
  await press("Tandai lunas");

  expect(await findLabel(/^Cemara Wash, .*, Lunas$/)).toBeTruthy();
});

test("a partial payment shows its allocation, and can be voided from its receipt", async () => {
  await openAsManager(TWO_OVERDUE_MONTHS, "CommunityMember", { memberId: "cemara" });

  await press("Catat pembayaran");
  await fill("Uang diterima", "70000");
  await expectText("Sisa Rp30.000");
  await press("Simpan pembayaran");
  await expectText("Kuitansi 0001");
  await press("Batalkan pembayaran");
  await fill("Alasan", "Salah anggota");
  await press("Batalkan pembayaran");

  await expectText("Pembayaran dibatalkan");
});

test("a one-off bill shows its member count and total before it is issued", async () => {
  await openAsManager({}, "CommunityBilling");

  await press("Buat tagihan khusus");
  await fill("Nama tagihan", "Kopdar");
  await fill("Nominal per anggota", "75000");
  await press("Anggota tertentu");
  await press("Cemara Wash");
  await press("Kenanga Laundry");
  await press("Pilih 2 anggota");
  await press("Periksa total");
  await expectText("Rp150.000");
  await press("Terbitkan tagihan");

  await expectText("0 dari 2 lunas");
});

test("reminders step through the members in arrears with the edited template", async () => {
  const { device } = await openAsManager(TWO_OVERDUE_MONTHS, "CommunityReminders");
  await press("Pesan pengingat");
  await fill("Isi pesan", "{nama}: {total}");
  await press("Simpan pesan");
  await expectText("Berikutnya: Cemara Wash");

  await press("Buka WhatsApp");

  await expectText("Berikutnya: Kenanga Laundry");
  await expectText(/Pengingat dibuka/);
  expect(listOpenedUrls(device)).toEqual([
    "whatsapp://send?phone=6281300000103&text=Cemara Wash: Rp100.000",
  ]);
});

test("an opening balance reaches the monthly recap and the CSV export", async () => {
  const { device } = await openAsManager({}, "CommunityCashBook");
  await press("Catat kas");
  await press("Saldo awal");
  await fill("Nominal", "1250000");
  await fill("Keterangan", "Dari buku lama");
  await press("Simpan catatan");
  await expectText("+Rp1.250.000");

  await press("Laporan");
  await press("Kirim ke grup");
  await press("Ekspor CSV");

  expect(listOpenedUrls(device)).toEqual([expect.stringContaining("*Saldo akhir: Rp1.250.000*")]);
  await waitFor(() =>
    expect(device.sharing.shareFile.calls).toMatchObject([
      { content: expect.stringContaining("Dari buku lama;1250000;1250000") },
    ]),
  );
});

test("a manager who hands over the role sees the member's home", async () => {
  const app = await openAsManager({}, "CommunitySettings");

  await press("Serahkan peran ketua");
  await press("Kenanga Laundry");
  await press("Serahkan peran");
  await expectNoText("Info komunitas");
  await app.openRoute("Community");

  await expectText("Tagihan saya");
});

test("an owner who joins a second community switches between the two", async () => {
  const { joinCode } = await createTestCommunity({ name: "Laundry Depok" });
  await openAsManager({}, "Community");
  await press("Komunitas saya");
  await press("Gabung dengan kode");
  await fill("Kode gabung", joinCode.toLowerCase());
  await press("Lihat komunitas");
  await press("Gabung sekarang");
  await expectText("Tagihan saya");

  await press("Komunitas saya");
  await press("Paguyuban Laundry Jaksel");

  await expectText("Rekap iuran");
});

test("a member who leaves still sees their bills, but not the cash book", async () => {
  const community = await createTestCommunity(TWO_OVERDUE_MONTHS);
  const app = await renderApp(community.member);
  await app.openRoute("Community");

  await press("Info komunitas");
  await press("Keluar dari komunitas");
  await expectText("Keluar dari Paguyuban Laundry Jaksel?");
  await press("Keluar dari komunitas");

  await expectText(/^Anda sudah keluar/);
  await expectText("Iuran Januari 2026");
  await expectNoText(/^Kas komunitas/);
});

test("a later joiner reads as not billed until one action bills them", async () => {
  function addRecords(builder) {
    builder.issueNextDues(new Date());
    builder.addMember({ id: "lili", name: "Lili Laundry" });
  }
  await openAsManager({ addRecords }, "CommunityMatrix");
  await expectText("Belum ditagih");

  await press("Tagihkan");
  await press("Terbitkan tagihan");

  expect(await findLabel(/^Lili Laundry, .*, Belum bayar$/)).toBeTruthy();
});

test("a voided month is issued again at the changed amount", async () => {
  await openAsManager(
    { addRecords: (builder) => builder.issueNextDues(new Date()) },
    "CommunityBillingRun",
    { runId: `dues-${CURRENT_PERIOD}` },
  );
  await press("Batalkan semua tagihan");
  await fill("Alasan", "Salah nominal");
  await press("Batalkan semua tagihan");
  await expectText("Semua tagihan dibatalkan");

  await press("Terbitkan lagi");
  await press("Ubah iuran dulu");
  await fill("Iuran per bulan", "30000");
  await press("Simpan iuran");
  await press("Terbitkan lagi");
  await press("Terbitkan tagihan");

  await expectText("dari Rp90.000");
});

test("a stale dues plan form shows the stored plan, and then saves", async () => {
  const { id: communityId, manager } = await createTestCommunity();
  await (await renderApp(manager)).openRoute("CommunityDuesPlan");
  await fill("Iuran per bulan", "30000");
  await saveDuesPlan(manager, {
    communityId,
    amountIdr: 50000,
    dueDay: 25,
    firstPeriod: CURRENT_PERIOD,
  });

  await press("Simpan iuran");

  await expectText(/diubah di perangkat lain/);
  expect(screen.getByDisplayValue("25")).toBeTruthy();
  await fill("Iuran per bulan", "30000");
  await press("Simpan iuran");
  await expectText("Iuran bulanan tersimpan");
});

test("skipping every reminder claims nothing, and the manager is not offered", async () => {
  await openAsManager(TWO_OVERDUE_MONTHS, "CommunityReminders");

  await press("Lewati");
  await expectText("Berikutnya: Kenanga Laundry");
  await press("Lewati");

  await expectText("2 dilewati");
  await expectNoText("Tidak ada lagi yang perlu diingatkan hari ini");
});

test("a removed debtor is counted in the matrix, and found when recording a payment", async () => {
  function addRecords(builder) {
    TWO_OVERDUE_MONTHS.addRecords(builder);
    builder.updateAccount("cemara", { status: "removed" });
  }
  await openAsManager({ firstPeriod: "2025-01", addRecords }, "CommunityMatrix");
  await waitFor(() =>
    expect(screen.getByLabelText("Semua")).toHaveAccessibilityValue({ text: "3" }),
  );

  await press("Catat pembayaran");
  await expectText("Siapa yang membayar?");
  await fill("Nama, no. anggota, atau HP", "0813-0000-0103");
  await expectNoText("No. 001");
  await press("No. 003 · Tanpa aplikasi");

  await expectText("Jatuh tempo 10 Jan 2025");
});

test("an expense above the balance is saved only after a confirmation", async () => {
  await openAsManager({}, "CommunityCashBook");
  await press("Catat kas");
  await fill("Nominal", "100000");
  await fill("Keterangan", "Spanduk");

  await press("Simpan catatan");
  await expectText("Melebihi saldo kas");
  await press("Tetap simpan");

  await expectText("Catatan kas tersimpan");
});

test("the yearly statement is shared as a PDF with the total arrears", async () => {
  const { device } = await openAsManager(TWO_OVERDUE_MONTHS, "CommunityCashBook");

  await press("Laporan tahunan");
  await press("Bagikan PDF");

  expect(device.printer.sharePdf.calls).toMatchObject([
    {
      fileName: `Laporan-Keuangan-${CURRENT_PERIOD.slice(0, 4)}.pdf`,
      html: expect.stringContaining("Rp300.000"),
    },
  ]);
});
