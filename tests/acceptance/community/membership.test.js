import { fireEvent } from "@testing-library/react-native";
import {
  dismissOfficer,
  joinCommunity,
  removeCommunityMember,
  saveAnnouncement,
} from "../../../data/community/commands.js";
import { expectNoText, expectText, fill, findLabel, press, renderApp } from "../../support/app.js";
import {
  createNamedBusiness,
  createTestCommunity,
  MEETING_INPUT,
  TWO_OVERDUE_MONTHS,
} from "../../support/community.js";
import { expectTabBadge, openCommunityTab } from "../../support/communityScreens.js";

test("a member without the app who joins with the shared code becomes one member", async () => {
  const [community, { owner }] = await Promise.all([
    createTestCommunity(TWO_OVERDUE_MONTHS),
    createNamedBusiness("Cemara Wash"),
  ]);
  await joinCommunity(owner, { code: community.joinCode, phone: "081300000103" });

  await openCommunityTab(community.manager);
  await press("1 calon anggota menunggu");
  await press("Tautkan ke Cemara Wash");
  await press("Ya, tautkan");
  await expectText("Cemara Wash sudah tertaut");

  await openCommunityTab(owner);
  await expectText(/^No\. 003 · sejak/);
  await expectText("Rp100.000 lewat jatuh tempo");
});

test("the manager merges a duplicate, and then unlinks its business", async () => {
  const community = await createTestCommunity(TWO_OVERDUE_MONTHS);
  const app = await renderApp(community.manager);
  await app.openRoute("CommunityMember", { memberId: "cemara" });

  await press("Kelola anggota");
  await press("Gabungkan data ganda");
  await press("Kenanga Laundry");
  await press("Gabungkan anggota");
  await expectText("Usaha yang tertaut di Lipat");
  await expectText("Rp100.000 lewat jatuh tempo");
  await press("Kelola anggota");
  await press("Lepas tautan usaha");
  await expectText("Lepas tautan Kenanga Laundry?");
  await press("Lepas tautan usaha");

  await expectText("Kode pribadi");
});

test("an appointed officer has the manager's home until they are dismissed", async () => {
  const community = await createTestCommunity();
  await openCommunityTab(community.manager);
  await press("Info komunitas");
  await press("Tambah pengurus");
  await press("Kenanga Laundry");
  await press("Jadikan pengurus");
  await expectText("Kenanga Laundry sekarang pengurus");
  await openCommunityTab(community.member);
  await expectText("Rekap iuran");

  await dismissOfficer(community.manager, { communityId: community.id, memberId: "kenanga" });

  await expectText("Tagihan saya");
  await expectNoText("Rekap iuran");
});

test("a declined applicant reads that in their list of communities", async () => {
  const [community, business] = await Promise.all([
    createTestCommunity({ requiresApproval: true }),
    createNamedBusiness("Lili"),
  ]);
  await joinCommunity(business.owner, { code: community.joinCode });
  const { memberId } = await community.readMembership(business);
  await removeCommunityMember(community.manager, { communityId: community.id, memberId });

  await openCommunityTab(business.owner);
  await press("Komunitas saya");

  await expectText("Ditolak");
});

test("a meeting reaches a member as a banner and a badge, and takes their response", async () => {
  const community = await createTestCommunity();
  await openCommunityTab(community.member);
  await expectText("Belum ada tagihan");

  await saveAnnouncement(community.manager, { ...MEETING_INPUT, communityId: community.id });

  await press("Undangan pertemuan dari Paguyuban Laundry Jaksel");
  await expectTabBadge("1");
  await press("1 belum dibaca");
  await press("Baru");
  await press("Akan hadir");
  await expectText("Anda akan hadir");
  await expectText("Kenanga Laundry");
  await press("Kembali");
  await expectText(/1 hadir$/);
  await expectNoText("Baru");
});

test("the manager publishes a meeting, responds for a member without the app, and shares it", async () => {
  const community = await createTestCommunity();
  const { device } = await openCommunityTab(community.manager);

  await press("Tulis pengumuman");
  await fill("Judul", "Kopdar");
  await fill("Isi pengumuman", "Bawa contoh parfum.");
  fireEvent(await findLabel("Undangan pertemuan"), "valueChange", true);
  await fill("Tempat", "Aula Tebet");
  await press("Umumkan ke anggota");
  await press("Catat jawaban");
  await press("Cemara Wash");
  await press("Ya, hadir");
  await expectText("Jawaban Cemara Wash tersimpan");
  await press("Bagikan ke WhatsApp");

  expect(await community.list("meetingResponses")).toMatchObject([
    { memberId: "cemara", isAttending: true },
  ]);
  expect(device.linking.openUrl.calls.map(decodeURIComponent)).toEqual([
    expect.stringContaining("Tempat: Aula Tebet"),
  ]);
});
