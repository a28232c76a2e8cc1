import { assertExpectedRecord, expectedRecordShape } from "../../../domain/expectedRecord.js";
import { pieceRatesSchema } from "../../../domain/wages/wageSchemas.js";
import { listPieceRateStages } from "../../../domain/wages/workItems.js";
import { BUSINESS_PATH } from "../../../domain/writes.js";
import { defineWageSave } from "./defineWageSave.js";
import { PIECE_RATES_PATH } from "./WageTransaction.js";

const schema = pieceRatesSchema.extend(expectedRecordShape);

/** Changes the rates that the input lists, and keeps the others. */
export const savePieceRates = defineWageSave(schema, async (transaction, input) => {
  const savedRatesIdr = await transaction.readPieceRates();
  assertExpectedRecord(savedRatesIdr, input.expectedRecord, input.ratesIdr);
  const ratesIdr = { ...savedRatesIdr, ...input.ratesIdr };
  transaction.set(PIECE_RATES_PATH, { ratesIdr });
  transaction.update(BUSINESS_PATH, { pieceRateStages: listPieceRateStages(ratesIdr) });
});
