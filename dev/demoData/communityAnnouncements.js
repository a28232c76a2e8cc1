import { getBusinessDate, shiftPeriod } from "../../domain/businessDate.js";

const MEETING_LEAD_DAYS = 14;

/** `getTime(fraction)` returns an instant in the elapsed part of the current month. */
export function addAnnouncements(builder, getTime) {
  const meetingDate = shiftPeriod(getBusinessDate(getTime(1), "WIB"), MEETING_LEAD_DAYS);
  builder.addAnnouncement({
    id: "payment-guide",
    title: "Cara bayar iuran",
    text: "Transfer ke rekening paguyuban sebelum tanggal 10, lalu kirim buktinya lewat Lipat. Kuitansi terbit setelah dicek bendahara.",
    isPinned: true,
    createdAt: getTime(0.1),
  });
  builder.addAnnouncement({
    id: "group-purchase",
    title: "Belanja deterjen bersama",
    text: "Pemasok memberi potongan 12% untuk pesanan mulai 40 jeriken. Kabari pengurus jumlah pesanan Anda minggu ini.",
    createdAt: getTime(0.5),
  });
  builder.addAnnouncement(
    {
      id: "annual-meeting",
      title: "Rapat anggota tahunan",
      text: "Agenda:\n1. Laporan keuangan\n2. Besar iuran tahun depan\n3. Pemilihan pengurus",
      meeting: {
        startsAt: new Date(`${meetingDate}T10:00:00+07:00`),
        location: "Aula Kecamatan Tebet, lantai 2",
      },
      createdAt: getTime(0.9),
    },
    {
      melati: true,
      akasia: true,
      anggrek: true,
      berkah: true,
      dahlia: true,
      sakura: true,
      cemara: false,
    },
  );
}
