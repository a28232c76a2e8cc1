export const scenarios = [
  {
    name: "enroll",
    login: "owner",
    async run({ openRoute, press, capture }) {
      await openRoute("CourseList");
      await capture("courses");
      await press("Melayani pelanggan dan menangani komplain");
      await capture("course");
      await press("Daftarkan karyawan");
      await capture("enroll");
      await press("Selesai");
      await press("Cabut pendaftaran Sari Wulandari");
      await capture("withdraw");
      await press("Batal");
      await press("Kembali");
      await press("Perawatan mesin cuci dan pengering");
      await capture("course-full");
      await press("Kembali");
      await press("Tim saya");
      await capture("team");
    },
  },
  {
    name: "certificate",
    login: "operator",
    async run({ openRoute, press, capture }) {
      await openRoute("CourseList");
      await press("Pelatihan saya");
      await capture("own-courses");
      await press("Penanganan noda dan kain halus");
      await capture("course-ended");
      await press("Lihat sertifikat Joko Susilo");
      await capture("certificate");
    },
  },
  {
    name: "notice",
    login: "operator",
    async run({ openRoute, press, capture }) {
      await openRoute("CourseList");
      await capture("notice");
      await press("Pelatihan dibatalkan");
      await capture("course-cancelled");
      await press("Kembali");
      await press("Sertifikat saya");
      await capture("own-certificates");
    },
  },
  {
    name: "organize",
    login: "organizer",
    async run({ openRoute, press, capture }) {
      await openRoute("CourseList");
      await press("Tim saya");
      await capture("team-empty");
      await press("Kelola");
      await capture("organized");
      await press("Buat pelatihan");
      await press("Terbitkan pelatihan");
      await capture("course-invalid");
      await press("Kembali");
      await press("Teknik setrika uap dan lipat cepat");
      await press("Batalkan pelatihan");
      await capture("course-cancel");
      await press("Tutup");
      await press("Joko Susilo");
      await press("Lulus");
      await capture("result");
      await press("Tutup");
      await press("Buang isian");
      await press("Kembali");
      await press("Penanganan noda dan kain halus");
      await capture("roster");
      await press("Joko Susilo");
      await capture("certificate-menu");
      await press("Lihat sertifikat");
      await capture("roster-certificate");
      await press("Kembali");
      await press("Joko Susilo");
      await press("Cabut sertifikat");
      await capture("certificate-revoke");
      await press("Tutup");
      await press("Joko Susilo");
      await press("Perbaiki nama");
      await capture("certificate-name");
      await press("Tutup");
      await press("Kembali");
      await press("Cuci sepatu dan tas");
      await capture("roster-empty");
      await press("Ubah pelatihan");
      await capture("course-form");
      await press("Hapus pelatihan");
      await capture("course-delete");
    },
  },
];
