import { z } from "zod";
import { noteSchema } from "../fieldSchemas.js";

/** Keyed by the roll's width in millimetres. `columnCount` is for the printer's font A. */
export const PAPER_FORMATS = {
  58: { columnCount: 32, printableWidthMm: 48 },
  80: { columnCount: 48, printableWidthMm: 72 },
};
export const PAPER_WIDTHS_MM = Object.keys(PAPER_FORMATS).map(Number);

export const DEFAULT_RECEIPT_SETTINGS = {
  header: "",
  footer: "Bawa nota ini saat mengambil.\nTerima kasih!",
};

export const receiptSettingsSchema = z.object({ header: noteSchema, footer: noteSchema });
