import { deleteAccount } from "../../../data/account/auth.js";
import { cancelCourse, getCourseRoster } from "../../../data/training/courses.js";
import { enrollStaff, recordCourseResult } from "../../../data/training/enrollments.js";
import { expectText, fill, press, renderApp } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { TEST_PASSWORD } from "../../support/clients.js";
import { readDocument } from "../../support/database.js";
import { renderScreen } from "../../support/renderScreen.js";
import { createOrganizer, moveCourseToPast, publishCourse } from "../../support/training.js";
import { waitForCall } from "../../support/waitForCall.js";
import { waitUntil } from "../../support/waitUntil.js";

test("an employee goes from enrollment to a printed certificate", async () => {
  const [organizer, business] = await Promise.all([createOrganizer(), createTestBusiness()]);
  const operator = await business.addStaff("operator");
  const courseId = await publishCourse(organizer);
  await renderScreen(business.owner, "CourseDetail", { courseId });
  await press("Daftarkan karyawan");
  await press("Daftarkan Joko");
  await expectText("Sisa 9 kursi");
  await press("Selesai");
  await moveCourseToPast(courseId);

  await renderScreen(organizer, "CourseRoster", { courseId });
  await press("Joko");
  await press("Lulus");
  await press("Simpan hasil");
  await expectText(/LPT-2020-\d{5}/);

  const { device } = await renderScreen(operator, "CourseList");
  await press("Pelatihan saya");
  await press("Lihat sertifikat");
  await press("Cetak");
  const { html } = await waitForCall(device.printer.printHtml);
  await press("Bagikan PDF");
  const { fileName } = await waitForCall(device.printer.sharePdf);

  expect(html).toMatch(/Joko.*Teknik setrika uap.*LPT-2020-\d{5}/s);
  expect(fileName).toMatch(/^Sertifikat-LPT-2020-\d{5}\.pdf$/);
});

test("withdrawing an employee frees the seat", async () => {
  const organizer = await createOrganizer();
  const courseId = await publishCourse(organizer);
  await enrollStaff(organizer, { courseId, staffId: organizer.userId });
  await renderScreen(organizer, "CourseDetail", { courseId });
  await expectText("Sisa 9 kursi");

  await press("Cabut pendaftaran Dewi");
  await press("Cabut pendaftaran");

  await expectText("Sisa 10 kursi");
});

test("an organizer deletes a course that has unsaved edits", async () => {
  const organizer = await createOrganizer();
  await publishCourse(organizer, { title: "Kelas ganda" });
  await renderScreen(organizer, "CourseList");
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
  await renderScreen(await createOrganizer(), "CourseList");
  await press("Kelola");
  await press("Buat pelatihan");

  await fill("Judul pelatihan", "Cuci sepatu");
  await press("WITA");
  await fill("Tempat", "Denpasar");
  await fill("Instruktur", "Maya");
  await fill("Jumlah kursi", "12");
  await fill("Biaya per orang", "250000");
  await fill("WhatsApp penyelenggara", "0812 0000 0904");
  await press("Terbitkan pelatihan");

  await expectText("Rp250.000 per orang");
  await expectText("Sisa 12 kursi");
  await expectText("09.00 WITA · Akademi Binatu");
});

describe("the cancellation of a course with an enrollment", () => {
  let organizer;
  let business;
  let courseId;

  beforeEach(async () => {
    [organizer, business] = await Promise.all([createOrganizer(), createTestBusiness()]);
    courseId = await publishCourse(organizer);
    await enrollStaff(business.owner, { courseId, staffId: business.owner.userId });
  });

  test("stores the organizer's reason", async () => {
    await renderScreen(organizer, "CourseRoster", { courseId });

    await press("Batalkan pelatihan");
    await fill("Alasan", "Gedung kebanjiran");
    await press("Batalkan dan beri tahu");

    await expectText("Peserta diberi tahu di aplikasi");
    const { cancellation } = await readDocument(`courses/${courseId}`);
    expect(cancellation).toMatchObject({ reason: "Gedung kebanjiran" });
  });

  test("is a notice for the enrolled business until its owner dismisses it", async () => {
    await cancelCourse(organizer, { courseId, reason: "Gedung kebanjiran" });
    await renderScreen(business.owner, "CourseList");

    await press("Pelatihan dibatalkan");
    await expectText("Gedung kebanjiran");
    await expectText("0812-0000-0904");
    await press("Mengerti");

    await waitUntil(async () =>
      expect(await business.list("enrollments")).toMatchObject([{ hasOwnerNotice: false }]),
    );
  });
});

test("a certificate outlasts the business, for its holder and on the roster", async () => {
  const [organizer, business] = await Promise.all([createOrganizer(), createTestBusiness()]);
  const operator = await business.addStaff("operator");
  const courseId = await publishCourse(organizer);
  const enrollmentKey = { courseId, businessId: business.id, staffId: operator.userId };
  await enrollStaff(business.owner, enrollmentKey);
  await moveCourseToPast(courseId);
  await recordCourseResult(organizer, { ...enrollmentKey, status: "passed" });
  await deleteAccount(business.owner, { password: TEST_PASSWORD, businessName: "Melati Laundry" });
  await waitUntil(async () => expect(await business.list("staff")).toEqual([]));

  await renderApp({ ...operator, businessId: undefined, staff: undefined });
  await press("Sertifikat saya");
  await press("Teknik setrika uap");

  await expectText("Sertifikat Kompetensi");
  expect(await getCourseRoster(organizer, courseId)).toMatchObject([
    { staffName: "Joko", status: "passed" },
  ]);
});
