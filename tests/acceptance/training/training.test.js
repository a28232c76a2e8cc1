import { expectText, fill, press } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { openScreen } from "../../support/openScreen.js";
import { createOrganizer, moveCourseToPast, publishCourse } from "../../support/training.js";

async function enrollThroughApp(owner, courseId, staffName) {
  await openScreen(owner, "CourseDetail", { courseId });
  await press("Daftarkan karyawan");
  await press(`Daftarkan ${staffName}`);
  await expectText("Sisa 9 kursi");
  await press("Selesai");
}

test("an employee goes from enrollment to a printed certificate", async () => {
  const [organizer, business] = await Promise.all([createOrganizer(), createTestBusiness()]);
  const operator = await business.addStaff("operator");
  const courseId = await publishCourse(organizer);
  await enrollThroughApp(business.owner, courseId, "Joko");
  await moveCourseToPast(courseId);

  await openScreen(organizer, "CourseRoster", { courseId });
  await press("Joko");
  await press("Lulus");
  await press("Simpan hasil");
  await expectText(/LPT-2020-\d{5}/);

  const { device } = await openScreen(operator, "CourseList");
  await press("Pelatihan saya");
  await press("Lihat sertifikat");
  await press("Cetak");
  await press("Bagikan PDF");

  expect(device.printer.printHtml.calls[0].html).toMatch(
    /Joko.*Teknik setrika uap.*LPT-2020-\d{5}/s,
  );
  expect(device.printer.sharePdf.calls[0].fileName).toMatch(/^Sertifikat-LPT-2020-\d{5}\.pdf$/);
});

test("withdrawing an employee frees the seat", async () => {
  const organizer = await createOrganizer();
  await enrollThroughApp(organizer, await publishCourse(organizer), "Dewi");

  await press("Cabut pendaftaran Dewi");
  await press("Cabut pendaftaran");

  await expectText("Sisa 10 kursi");
});

test("an organizer deletes a course that has unsaved edits", async () => {
  const organizer = await createOrganizer();
  await publishCourse(organizer, { title: "Kelas ganda" });
  await openScreen(organizer, "CourseList");
  await press("Kelola");
  await press("Kelas ganda");
  await press("Ubah pelatihan");
  await fill("Jumlah kursi", "3");

  await press("Hapus pelatihan");
  await expectText("Kelas ganda akan hilang dari jadwal.");
  await press("Hapus pelatihan");

  await expectText("Belum ada pelatihan");
});

test("an organizer publishes a course in another time zone", async () => {
  await openScreen(await createOrganizer(), "CourseList");
  await press("Kelola");
  await press("Buat pelatihan");

  await fill("Judul pelatihan", "Cuci sepatu");
  await press("WITA");
  await fill("Tempat", "Denpasar");
  await fill("Instruktur", "Maya");
  await fill("Jumlah kursi", "12");
  await press("Terbitkan pelatihan");

  await expectText("Sisa 12 kursi");
  await expectText("09.00 WITA · Akademi Binatu");
});
