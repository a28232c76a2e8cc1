import { selectCommunity } from "../selectCommunity.js";

export const scenarios = [
  {
    name: "announcements",
    login: "owner",
    async run({ pressTab, openRoute, press, fill, scrollTo, capture }) {
      await pressTab("Komunitas");
      await press("Tagihkan");
      await capture("bill-unbilled");
      await press("Batal");
      await scrollTo("Lihat semua");
      await capture("home-announcements");
      await press("Lihat semua");
      await capture("announcements");
      await press("Cara bayar iuran");
      await capture("announcement");
      await press("Kembali");
      await press("Rapat anggota tahunan");
      await capture("meeting");
      await press("Akasia Laundry");
      await capture("meeting-response");
      await press("Tutup");
      await openRoute("CommunityAnnouncementForm");
      await fill("Judul", "Kopdar bulan depan");
      await press("Undangan pertemuan");
      await capture("announcement-form");
    },
  },
  {
    name: "links",
    login: "owner",
    async run({ openRoute, press, fill, capture }) {
      await openRoute("CommunityMemberList", { filter: "pending" });
      await press("Tautkan ke Dahlia Kiloan");
      await capture("link");
      await press("Batal");
      await openRoute("CommunityMember", { memberId: "teratai-duplicate" });
      await capture("unbilled-member");
      await press("Kelola anggota");
      await press("Gabungkan data ganda");
      await fill("Nama, no. anggota, atau HP", "teratai");
      await press("Teratai Laundry");
      await capture("merge");
    },
  },
  {
    name: "treasury",
    login: "owner",
    async run({ openRoute, press, fill, capture }) {
      await openRoute("CommunitySettings");
      await press("Tambah pengurus");
      await capture("officer-picker");
      await press("Akasia Laundry");
      await capture("officer-appointment");
      await press("Batal");
      await openRoute("CommunityCashBook");
      await press("Laporan tahunan");
      await capture("yearly-statement");
      await openRoute("CommunityProof", { proofId: "proof-kenanga" });
      await press("Ubah nominal");
      await fill("Uang diterima", "93500");
      await capture("proof-amount");
    },
  },
  {
    name: "invitation",
    login: "member",
    async run(preview) {
      await selectCommunity(preview);
      await preview.press("Rapat anggota tahunan");
      await preview.capture("invitation");
    },
  },
];
