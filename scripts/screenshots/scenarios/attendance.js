import { addTime, writeDocuments } from "../../../dev/demoData/support.js";
import { INITIAL_SHIFT_FIELDS } from "../../../domain/attendance/attendance.js";
import { getBusinessDate, getPeriodRange } from "../../../domain/businessDate.js";
import { HOUR_MS } from "../../../domain/duration.js";

const OPEN_SHIFT = {
  staffId: "member",
  staffName: "Hendra Gunawan",
  branchId: "kemang",
  kind: "in",
  distanceM: 14,
  ...INITIAL_SHIFT_FIELDS,
};

export const scenarios = [
  {
    name: "clock",
    login: "driver",
    async run({ pressTab, press, capture, runInApp, waitForText, setOnline }) {
      await pressTab("Absensi");
      await capture("clock-in");
      await runInApp(({ device }) => device.location.setPosition({ lat: -6.2307 }));
      await press("Absen masuk");
      await waitForText("Anda 500 m dari cabang");
      await capture("outside-geofence");
      await runInApp(({ device }) => {
        device.location.isGranted = false;
      });
      await press("Absen masuk");
      await waitForText("Buka pengaturan");
      await capture("denied");
      await setOnline(false);
      await capture("offline");
    },
  },
  ...Object.entries({
    working: "cashier",
    forgotten: "operator",
    "no-coordinates": "organizer",
  }).map(([name, login]) => ({
    name,
    login,
    async run({ openRoute, capture }) {
      await openRoute("Attendance");
      await capture(name);
    },
  })),
  {
    name: "overnight",
    login: "member",
    async run({ page, openRoute, press, capture, waitForText }) {
      const { start: midnight } = getPeriodRange(getBusinessDate(new Date(), "WIB"), "WIB");
      const shift = { ...OPEN_SHIFT, at: addTime(midnight, -3 * HOUR_MS) };
      await writeDocuments([["businesses/kenanga/attendance/overnight", shift]]);
      await page.clock.setSystemTime(addTime(midnight, 6 * HOUR_MS));
      await openRoute("Attendance");
      await waitForText("Absen masuk hari ini");
      await capture("overnight");
      await press("Absen masuk hari ini");
      await capture("overnight-confirmation");
      // The fake position is outside this branch's geofence, so the shift stays open.
      await press("Ya, mulai hari baru");
      await waitForText("Absen masuk hanya bisa dalam jarak");
    },
  },
  {
    name: "long-shift",
    login: "owner",
    async run({ openRoute, press, capture, waitForText }) {
      const shift = {
        ...OPEN_SHIFT,
        staffId: "owner",
        staffName: "Dewi Anggraini",
        branchId: "tebet",
        at: addTime(new Date(), -15.9 * HOUR_MS),
      };
      await writeDocuments([["businesses/melati/attendance/long-shift", shift]]);
      await openRoute("Attendance");
      await press("Absen pulang");
      await waitForText("lebih dari 12 jam");
      await capture("long-shift");
    },
  },
  {
    name: "log-empty",
    login: "organizer",
    async run({ openRoute, capture }) {
      await openRoute("AttendanceLog");
      await capture("log-empty");
    },
  },
  {
    name: "log",
    login: "owner",
    async run({ openRoute, press, fill, capture, waitForText, scrollTo }) {
      await openRoute("Attendance");
      await press("Rekap absensi");
      await capture("log-month");
      await press("Harian");
      await press("Sebelumnya");
      await capture("log-day");
      await press("Tambah absensi");
      await capture("shift-add");
      await press("Tutup");
      await press("Perbaiki");
      await fill("Alasan", "Pulang lebih awal");
      await capture("shift-edit");
      await press("Simpan absensi");
      await waitForText("Absensi tersimpan");
      await scrollTo("Diperbaiki Dewi Anggraini: Pulang lebih awal");
      await capture("shift-corrected");
    },
  },
];
