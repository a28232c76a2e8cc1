import { planCreate, planUpdate } from "./writes.js";

/** Returns the next `number` of the counter at `path`, and its `write`. A new `counter` is null. */
export function planNextNumber(path, counter) {
  const number = (counter?.lastNumber ?? 0) + 1;
  return { number, write: (counter ? planUpdate : planCreate)(path, { lastNumber: number }) };
}
