// A part is one file of an export: `{ range, hasCustomers }`. A null `range` has only the customers.
import { z } from "zod";
import { shiftPeriod } from "../../businessDate.js";
import { getMonthRange, listPeriods } from "../../dateRange.js";
import { idSchema } from "../../fieldSchemas.js";
import { rangeSchema } from "../../wages/wageSchemas.js";

export const WORKBOOK_TIMEOUT_SECONDS = 300;
export const WORKBOOK_MEMORY_GIB = 2;

const MAX_PART_ROW_COUNT = 40_000;
// The file with the customers must stay within the size limits of an import.
const MAX_CUSTOMER_PART_ROW_COUNT = 20_000;

export const exportRangeSchema = rangeSchema.refine(
  ({ firstDate, lastDate }) => firstDate <= lastDate,
  { path: ["lastDate"], error: "export/reversed-range" },
);

/** A null `branchId` is all branches. */
export const planWorkbookSchema = z.object({
  range: exportRangeSchema,
  branchId: idSchema.nullable(),
});

export const createWorkbookSchema = planWorkbookSchema.extend({
  part: z.object({ range: exportRangeSchema.nullable(), hasCustomers: z.boolean() }),
  language: z.string(),
});

/** Splits between months, or else between days. Returns null for a single day. */
function halveRange(range) {
  const months = listPeriods(range, "month");
  const startDates =
    months.length > 1
      ? months.map((month) => getMonthRange(month).firstDate)
      : listPeriods(range, "day");
  if (startDates.length === 1) return null;
  const middleDate = startDates[Math.floor(startDates.length / 2)];
  return [
    { ...range, lastDate: shiftPeriod(middleDate, -1) },
    { ...range, firstDate: middleDate },
  ];
}

async function splitRange(range, countRows) {
  const rowCount = await countRows(range);
  const halves = rowCount > MAX_PART_ROW_COUNT && halveRange(range);
  if (!halves) return [{ range, rowCount }];
  return (await Promise.all(halves.map((half) => splitRange(half, countRows)))).flat();
}

function joinSmallSegments(segments) {
  const joinedSegments = [];
  for (const { range, rowCount } of segments) {
    const previous = joinedSegments.at(-1);
    if (previous && previous.rowCount + rowCount <= MAX_PART_ROW_COUNT) {
      previous.range = { ...previous.range, lastDate: range.lastDate };
      previous.rowCount += rowCount;
    } else {
      joinedSegments.push({ range, rowCount });
    }
  }
  return joinedSegments;
}

/**
 * Returns parts that cover each date of `range` once, and of which the last has the customers.
 * `countRows(range)` resolves to the number of dated records. A day is never split.
 */
export async function listWorkbookParts(range, { countRows, customerCount }) {
  const segments = joinSmallSegments(await splitRange(range, countRows));
  if (
    segments.length === 1 &&
    segments[0].rowCount + customerCount <= MAX_CUSTOMER_PART_ROW_COUNT
  ) {
    return [{ range, hasCustomers: true }];
  }
  return [
    ...segments.map((segment) => ({ range: segment.range, hasCustomers: false })),
    { range: null, hasCustomers: true },
  ];
}
