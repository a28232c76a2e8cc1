import {
  createErrorReport,
  errorReportSchema,
  isUnexpectedError,
} from "../../../domain/account/errorReport.js";
import { DomainError } from "../../../domain/DomainError.js";

const CONTEXT = { source: "mutation", sourceName: "createCustomer" };

function createError(message, fields) {
  return Object.assign(new TypeError(message), fields);
}

test.each([
  ["Hermes", "at formatLines (address at index.android.bundle:1:52310)", "formatLines:1:52310"],
  ["V8", "at async runSave (http://localhost/index.js?name=Rina:12:7)", "runSave:12:7"],
  ["anonymous", "at /home/rina/lipat/App.js:3:14", "anonymous:3:14"],
  ["native", "at map (native)", "map"],
])("reduces a %s frame to its function and position", (_, line, expectedFrame) => {
  const error = createError("failed", { stack: `TypeError: failed\n    ${line}` });

  expect(createErrorReport(error, CONTEXT).stackFrames).toEqual([expectedFrame]);
});

test.each([
  ["message", createError("Rina has phone +6281234567890")],
  ["message line that looks like a frame", createError("invalid note: leave\nat Rina (home)")],
  ["code", createError("failed", { code: "Rina Wulandari" })],
  ["details", new DomainError("phone/invalid", "failed", { name: "Rina" })],
  ["thrown string", "Rina"],
])("omits customer data in a %s", (_, error) => {
  expect(JSON.stringify(createErrorReport(error, CONTEXT))).not.toMatch(/Rina|6281234567890/);
});

test.each([
  ["a deep stack", createError("failed", { stack: "    at render (App.js:1:2)\n".repeat(100) })],
  ["a numeric code", createError("failed", { code: 14 })],
  ["null", null],
])("the server's schema accepts the report of %s", (_, error) => {
  const report = { ...createErrorReport(error, CONTEXT), appVersion: "2.0.0" };

  expect(errorReportSchema.safeParse(report).success).toBe(true);
});

test.each([
  ["a TypeError", true, createError("failed")],
  ["a server fault", true, createError("failed", { code: "server/fault" })],
  ["a denial by the rules", true, createError("failed", { code: "permission-denied" })],
  ["a DomainError", false, new DomainError("phone/invalid", "failed")],
  ["a network failure", false, createError("failed", { code: "network/unreachable" })],
  ["a wrong password", false, createError("failed", { code: "auth/invalid-credential" })],
])("isUnexpectedError of %s is %s", (_, expected, error) => {
  expect(isUnexpectedError(error)).toBe(expected);
});
