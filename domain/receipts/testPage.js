import {
  createFooterBlocks,
  createHeaderBlocks,
  createQrCode,
  createReceipt,
  createRow,
  createText,
} from "./blocks.js";

export function createTestPage({ business, branch, settings, paperWidthMm }) {
  return createReceipt("Tes cetak", [
    ...createHeaderBlocks({ business, branch, settings }),
    createQrCode("Lipat: tes cetak berhasil"),
    createText("TES CETAK", { variant: "title" }),
    createRow("Lebar kertas", `${paperWidthMm} mm`),
    ...createFooterBlocks(settings),
  ]);
}
