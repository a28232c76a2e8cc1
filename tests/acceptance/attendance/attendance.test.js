import { INITIAL_SHIFT_FIELDS } from "../../../domain/attendance/attendance.js";
import { expectNoText, expectText, fill, press, renderApp } from "../../support/app.js";
import { createTestBusiness, TEBET } from "../../support/business.js";
import { DISTANT_COORDINATES } from "../../support/coordinates.js";

async function openAttendance(options) {
  const business = await createTestBusiness(options);
  const driver = await business.addStaff("driver");
  const { device, openRoute } = await renderApp(driver);
  await openRoute("Attendance");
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

  expect(device.linking.openSettings.calls).toHaveLength(1);
});

test("a branch without coordinates asks for the owner to set them", async () => {
  await openAttendance({ branches: [{ ...TEBET, lat: null, lng: null }] });

  await expectText(/^Cabang ini belum punya titik lokasi/);
});

test("the owner sees hours for each person and exports them", async () => {
  const business = await createTestBusiness();
  const at = new Date();
  await seedShift(business, {
    staffId: "joko",
    staffName: "Joko",
    at,
    clockOut: { at: new Date(at.getTime() + 8.5 * 3_600_000), distanceM: 20 },
  });
  const { device, openRoute } = await renderApp(business.owner);
  await openRoute("AttendanceLog");

  await press("Ekspor CSV");

  await expectText("8 jam 30 mnt");
  expect(device.sharing.shareFile.calls[0].content).toMatch(
    /;Joko;\d\d:\d\d;12;\d\d:\d\d;20;8,5;Lengkap;Tebet;$/,
  );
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
  const { openRoute } = await renderApp(business.owner);
  await openRoute("AttendanceLog", { attendanceDate: "2025-01-06" });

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
  const { openRoute } = await renderApp(business.owner);
  await openRoute("AttendanceLog", { attendanceDate: "2025-01-06" });

  await press("Tambah absensi");
  await press("Karyawan");
  await press("Joko");
  await fill("Alasan", "HP mati");
  await press("Simpan absensi");

  await expectText("Ditambahkan Dewi: HP mati");
});
