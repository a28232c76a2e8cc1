import { CASH_AREA } from "./cash.js";
import { CASH_DROPS_AREA } from "./cashDrops.js";
import { CORRECTIONS_AREA } from "./corrections.js";
import { CUSTOMERS_AREA } from "./customers.js";
import { DRIVER_CASH_AREA } from "./driverCash.js";
import { EXPENSES_AREA } from "./expenses.js";
import { ORDERS_AREA } from "./orders.js";
import { ORDER_STATUS_AREA } from "./orderStatus.js";
import { PAYMENTS_AREA } from "./payments.js";
import { PREPAID_AREA } from "./prepaid.js";
import { TRANSFERS_AREA } from "./transfers.js";
import { WAGES_AREA } from "./wages.js";

/**
 * An area has any of these fields:
 * - `collections`: the collections that are read into `records` after the run.
 * - `visibleCollections`: those that devices see during the run, each with its time field.
 * - `setUp(business)`: seeds the business, and returns fields to add to each `context`.
 * - `operations`: a list of `{ command, weight, createInput, listEffects }`. `createInput(context)`
 *   returns nothing when the device sees no record to act on. A command with a save record needs
 *   `listEffects({ saveId, input, result })`: what one confirmed save stores, as `[key, amount]`.
 * - `driverOperations`: the same for the driver's device, without weights. It runs the first possible one.
 * - `listStoredEffects(records)`: what is stored, in the same form. The sums of each key must agree.
 * - `compareRecords(records)`: its invariants, as `[description, actual, expected]`.
 *
 * `context` is `{ client, random, branch, branches, sessionId, records }`.
 */
export const AREAS = [
  CASH_AREA,
  CASH_DROPS_AREA,
  CORRECTIONS_AREA,
  CUSTOMERS_AREA,
  DRIVER_CASH_AREA,
  EXPENSES_AREA,
  ORDERS_AREA,
  ORDER_STATUS_AREA,
  PAYMENTS_AREA,
  PREPAID_AREA,
  TRANSFERS_AREA,
  WAGES_AREA,
];
