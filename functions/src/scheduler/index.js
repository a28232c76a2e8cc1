import { onSchedule } from "firebase-functions/v2/scheduler";
import "../shared/firebase.js";
import { runEach } from "../shared/runEach.js";
import * as dailyTasks from "./dailyTasks.js";

// Midnight reaches WIB last, so one run serves every zone.
const SCHEDULE_OPTIONS = {
  schedule: "5 0 * * *",
  timeZone: "Asia/Jakarta",
  timeoutSeconds: 1800,
  retryCount: 3,
};

export const runDailyTasks = onSchedule(SCHEDULE_OPTIONS, ({ scheduleTime }) =>
  runEach(Object.keys(dailyTasks), (name) => dailyTasks[name](new Date(scheduleTime))),
);
