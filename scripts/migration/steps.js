import * as format2 from "./format2/index.js";
import { defineStep } from "./transforms.js";

/** One step for each stored format, oldest first. */
export const MIGRATION_STEPS = [defineStep(2, format2)];
