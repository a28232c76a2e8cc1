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
