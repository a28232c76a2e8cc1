/** @jest-environment-options {"isTriggerless": true} */
import { INITIAL_SHIFT_FIELDS } from "../../../domain/attendance/attendance.js";
import { expectNoText, expectText, fill, press } from "../../support/app.js";
import { createTestBusiness, TEBET } from "../../support/business.js";
import { DISTANT_COORDINATES } from "../../support/coordinates.js";
import { renderScreen } from "../../support/renderScreen.js";
import { waitForCall } from "../../support/waitForCall.js";

async function openAttendance(options) {
  const business = await createTestBusiness(options);
  const driver = await business.addStaff("driver");
  const { device } = await renderScreen(driver, "Attendance");
  return { business, driver, device };
}

function seedShift(business, fields) {
  const defaults = {
    branchId: TEBET.id,
    kind: "in",
    distanceM: 12,
    at: new Date(),
    ...INITIAL_SHIFT_FIELDS,
  };
  return business.seed("attendance/shift", { ...defaults, ...fields });
}

test("a clock-in 500 m from the branch is rejected with the distance", async () => {
  const { business, device } = await openAttendance();
  device.location.setPosition(DISTANT_COORDINATES);

  await press("Absen masuk");

  await expectText("Anda 500 m dari cabang. Absen masuk hanya bisa dalam jarak 100 m.");
  expect(await business.list("attendance")).toEqual([]);
});

test("a staff member clocks in and out, and sees both distances", async () => {
  const { device } = await openAttendance();

  await press("Absen masuk");
  await expectText("Absen masuk tercatat. Selamat bekerja!");
  device.location.setPosition(DISTANT_COORDINATES);
  await press("Absen pulang");
  await press(/^Pulang, catat/);

  await expectText("Masuk · 12 m");
  await expectText("Pulang · 500 m");
});

test("a clock-in's error disappears when the shift was recorded after all", async () => {
  const { business, driver, device } = await openAttendance();
  device.location.isEnabled = false;
  await press("Absen masuk");
  await expectText(/coba lagi/);

  await seedShift(business, { staffId: driver.userId });

  await expectText("Absen pulang");
  await expectNoText(/coba lagi/);
});

test("a denied location permission offers the settings", async () => {
  const { device } = await openAttendance();
  device.location.isGranted = false;

  await press("Absen masuk");
  await press("Buka pengaturan");

  await waitForCall(device.linking.openSettings);
});

test("a branch without coordinates asks for the owner to set them", async () => {
  await openAttendance({ branches: [{ ...TEBET, lat: null, lng: null }] });

  await expectText(/^Cabang ini belum punya titik lokasi/);
});

test("the owner exports the hours that the log shows", async () => {
  const business = await createTestBusiness();
  await seedShift(business, {
    staffId: "joko",
    staffName: "Joko",
    at: new Date("2025-01-06T08:00+07:00"),
    clockOut: { at: new Date("2025-01-06T16:30+07:00"), distanceM: 20 },
  });
  const { device } = await renderScreen(business.owner, "AttendanceLog", {
    attendanceDate: "2025-01",
  });
  await expectText("8 jam 30 mnt");

  await press("Ekspor CSV");

  const { content } = await waitForCall(device.sharing.shareFile);
  expect(content).toMatch(/2025-01-06;Joko;08:00;12;16:30;20;8,5;Lengkap;Tebet;$/);
});

test("a second tap after clocking in asks first, and leaves the shift open", async () => {
  const { business } = await openAttendance();
  await press("Absen masuk");

  await press("Absen pulang");
  await press("Lanjut bekerja");

  expect(await business.list("attendance")).toMatchObject([{ clockOut: null }]);
});

test("the owner enters a missed clock-out of another branch, and the original stays visible", async () => {
  const business = await createTestBusiness();
  await seedShift(business, {
    staffId: "joko",
    staffName: "Joko",
    branchId: "depok",
    at: new Date("2025-01-06T15:00+07:00"),
  });
  await renderScreen(business.owner, "AttendanceLog", { attendanceDate: "2025-01-06" });

  await press("Perbaiki");
  await press("Jam pulang");
  await fill("YYYY-MM-DD HH:mm", "2025-03-01 22:00");
  await press("Pilih");
  await fill("Alasan", "Lupa absen");
  await press("Simpan absensi");

  await expectText("Diperbaiki Dewi: Lupa absen");
  await expectText(/^Semula .*15.00 – tanpa absen pulang$/);
  await expectText("7 jam");
});

test("the owner adds a shift", async () => {
  const business = await createTestBusiness();
  await business.addStaff("operator");
  await renderScreen(business.owner, "AttendanceLog", { attendanceDate: "2025-01-06" });

  await press("Tambah absensi");
  await press("Karyawan");
  await press("Joko");
  await fill("Alasan", "HP mati");
  await press("Simpan absensi");

  await expectText("Ditambahkan Dewi: HP mati");
});
