import { addTime, writeDocuments } from "../../../dev/demoData/support.js";
import { getBusinessDate, getPeriodRange } from "../../../domain/businessDate.js";
import { HOUR_MS } from "../../../domain/duration.js";

const OPEN_SHIFT = {
  staffId: "member",
  staffName: "Hendra Gunawan",
  branchId: "kemang",
  kind: "in",
  distanceM: 14,
  clockOut: null,
  isSuperseded: false,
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
    async run({ openRoute, press, capture }) {
      await openRoute("Attendance");
      await press("Rekap absensi");
      await capture("log-month");
      await press("Harian");
      await press("Sebelumnya");
      await capture("log-day");
    },
  },
];
