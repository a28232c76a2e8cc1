// An error's message can quote a customer's name, phone number or address, so a report holds no
// message: only identifiers that come from the source code.
import { z } from "zod";
import { DomainError } from "../DomainError.js";

const MAX_FRAME_COUNT = 20;
const IDENTIFIER_PATTERN = /^[A-Za-z][\w/-]{0,63}$/;
const FRAME_PATTERN = /^[\w$.<>?]{1,100}(:\d{1,9}:\d{1,9})?$/;
// Matches "at name (file:line:column)" and "at file:line:column", as Hermes and V8 print them.
const STACK_LINE_PATTERN = /^\s*at (?:(?:async |new )?(\S+) .*?)?.*?(:\d+:\d+)?\)?$/;
// Failures of the network, of a race or of a sign-in, which the user can resolve.
const EXPECTED_CODES = ["network/unreachable", "unavailable", "deadline-exceeded", "aborted"];

const identifierSchema = z.string().regex(IDENTIFIER_PATTERN).nullable();
const framesSchema = z.array(z.string().regex(FRAME_PATTERN)).max(MAX_FRAME_COUNT);

export const errorReportSchema = z.object({
  appVersion: z.string().regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/),
  source: z.enum(["mutation", "subscription", "row", "screen", "app"]),
  sourceName: identifierSchema,
  errorName: identifierSchema,
  errorCode: identifierSchema,
  stackFrames: framesSchema,
  componentFrames: framesSchema,
});

export function isUnexpectedError(error) {
  if (error instanceof DomainError) return false;
  const code = String(error?.code);
  return !EXPECTED_CODES.includes(code) && !code.startsWith("auth/");
}

function toIdentifier(value) {
  return typeof value === "string" && IDENTIFIER_PATTERN.test(value) ? value : null;
}

/** Returns "functionName:line:column" for each frame of `stack`. */
function parseFrames(stack) {
  return stack
    .split("\n")
    .map((line) => line.match(STACK_LINE_PATTERN))
    .filter(Boolean)
    .map(([, functionName = "anonymous", position = ""]) => functionName + position)
    .filter((frame) => FRAME_PATTERN.test(frame))
    .slice(0, MAX_FRAME_COUNT);
}

/** Returns a report without its `appVersion`. `sourceName` names a command, query or route. */
export function createErrorReport(error, { source, sourceName, componentStack }) {
  const { name, code, message = "", stack = "" } = error ?? {};
  return {
    source,
    sourceName: toIdentifier(sourceName),
    errorName: toIdentifier(name),
    errorCode: toIdentifier(code),
    // A stack starts with the message, in which a line can look like a frame.
    stackFrames: parseFrames(stack.replace(message, "")),
    componentFrames: parseFrames(componentStack ?? ""),
  };
}
