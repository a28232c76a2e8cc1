/** @jest-environment-options {"isTriggerless": true} */
import {
  dismissOfficer,
  joinCommunity,
  removeCommunityMember,
  saveAnnouncement,
} from "../../../data/community/commands.js";
import { expectNoText, expectText, fill, press, setSwitch } from "../../support/app.js";
import {
  createNamedBusiness,
  createTestCommunity,
  MEETING_INPUT,
  TWO_OVERDUE_MONTHS,
} from "../../support/community.js";
import { expectTabBadge, openCommunityTab } from "../../support/communityScreens.js";
import { readDocument } from "../../support/database.js";
import { renderScreen } from "../../support/renderScreen.js";
import { waitForCall } from "../../support/waitForCall.js";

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

test("the manager merges a duplicate member", async () => {
  const community = await createTestCommunity(TWO_OVERDUE_MONTHS);
  await renderScreen(community.manager, "CommunityMember", { memberId: "cemara" });

  await press("Kelola anggota");
  await press("Gabungkan data ganda");
  await press("Kenanga Laundry");
  await press("Gabungkan anggota");

  await expectText("Usaha yang tertaut di Lipat");
  await expectText("Rp100.000 lewat jatuh tempo");
});

test("the manager unlinks a member's business", async () => {
  const community = await createTestCommunity();
  await renderScreen(community.manager, "CommunityMember", { memberId: "kenanga" });

  await press("Kelola anggota");
  await press("Lepas tautan usaha");
  await expectText("Lepas tautan Kenanga Laundry?");
  await press("Lepas tautan usaha");

  await expectText("Kode pribadi");
});

test("the manager appoints an officer", async () => {
  const community = await createTestCommunity();
  await renderScreen(community.manager, "CommunitySettings");

  await press("Tambah pengurus");
  await press("Kenanga Laundry");
  await press("Jadikan pengurus");

  await expectText("Kenanga Laundry sekarang pengurus");
  expect((await readDocument(community.path)).officerBusinessIds).toEqual([
    community.member.businessId,
  ]);
});

test("a dismissed officer's open screen becomes the member's home", async () => {
  const community = await createTestCommunity({
    addRecords: (builder) => builder.appointOfficer("kenanga"),
  });
  await openCommunityTab(community.member);
  await expectText("Rekap iuran");

  await dismissOfficer(community.manager, { communityId: community.id, memberId: "kenanga" });

  await expectText("Tagihan saya");
  await expectNoText("Rekap iuran");
});

test("a manager who hands over the role sees the member's home", async () => {
  const { manager } = await createTestCommunity();
  const app = await renderScreen(manager, "CommunitySettings");

  await press("Serahkan peran ketua");
  await press("Kenanga Laundry");
  await press("Serahkan peran");
  await expectNoText("Info komunitas");
  await app.openRoute("Community");

  await expectText("Tagihan saya");
});

test("an owner who joins a second community switches between the two", async () => {
  const { joinCode } = await createTestCommunity({ name: "Laundry Depok" });
  await openCommunityTab((await createTestCommunity()).manager);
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
  await openCommunityTab(community.member);

  await press("Info komunitas");
  await press("Keluar dari komunitas");
  await expectText("Keluar dari Paguyuban Laundry Jaksel?");
  await press("Keluar dari komunitas");

  await expectText(/^Anda sudah keluar/);
  await expectText("Iuran Januari 2026");
  await expectNoText(/^Kas komunitas/);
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

describe("a meeting", () => {
  let community;

  function publishMeeting() {
    return saveAnnouncement(community.manager, { ...MEETING_INPUT, communityId: community.id });
  }

  async function openMeeting(client) {
    await publishMeeting();
    return renderScreen(client, "CommunityAnnouncement", { announcementId: "meeting" });
  }

  beforeEach(async () => {
    community = await createTestCommunity();
  });

  test("that the manager publishes can be shared to WhatsApp", async () => {
    const { device } = await openCommunityTab(community.manager);
    await press("Tulis pengumuman");
    await fill("Judul", "Kopdar");
    await fill("Isi pengumuman", "Bawa contoh parfum.");
    await setSwitch("Undangan pertemuan", true);
    await fill("Tempat", "Aula Tebet");
    await press("Umumkan ke anggota");

    await press("Bagikan ke WhatsApp");

    const url = await waitForCall(device.linking.openUrl);
    expect(decodeURIComponent(url)).toContain("Tempat: Aula Tebet");
  });

  test("reaches a member as a banner and a tab badge", async () => {
    await openCommunityTab(community.member);
    await expectText("Belum ada tagihan");

    await publishMeeting();

    await expectText("Undangan pertemuan dari Paguyuban Laundry Jaksel");
    await expectTabBadge("1");
  });

  test("is unread until the member opens it", async () => {
    await publishMeeting();
    await openCommunityTab(community.member);
    await press("1 belum dibaca");

    await press("Baru");
    await expectText("Membahas iuran.");
    await press("Kembali");

    await expectText(/0 hadir$/);
    await expectNoText("Baru");
  });

  test("counts a member's response", async () => {
    const { openRoute } = await openMeeting(community.member);

    await press("Akan hadir");

    await expectText("Anda akan hadir");
    await expectText("Kenanga Laundry");
    await openRoute("CommunityAnnouncementList");
    await expectText(/1 hadir$/);
  });

  test("takes the manager's response for a member without the app", async () => {
    await openMeeting(community.manager);

    await press("Catat jawaban");
    await press("Cemara Wash");
    await press("Ya, hadir");

    await expectText("Jawaban Cemara Wash tersimpan");
    expect(await community.list("meetingResponses")).toMatchObject([
      { memberId: "cemara", isAttending: true },
    ]);
  });
});

test("the manager creates a personal code for a member who has none", async () => {
  const community = await createTestCommunity();
  await renderScreen(community.manager, "CommunityPersonalCode", { memberId: "cemara" });

  await press("Buat kode baru");

  await expectText(/^[A-Z0-9]{4}-[A-Z0-9]{4}$/);
});
