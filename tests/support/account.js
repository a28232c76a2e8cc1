import * as operations from "../../functions/src/account/operations.js";
import { createOperationRunner } from "./createOperationRunner.js";

export const NEW_BUSINESS = {
  name: " Mawar  Laundry ",
  city: "Denpasar",
  ownerName: "Ayu",
  branch: { name: "Renon", codePrefix: "rnn", timeZone: "WITA" },
};

export const runAccountOperation = createOperationRunner(operations);
