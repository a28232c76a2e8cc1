import { File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { DomainError } from "../domain/DomainError.js";
import { sharing } from "./sharing.js";

// iOS rejects with this code when the user closes the print dialog.
const PRINT_CANCELLED_CODE = "ERR_PRINT_INCOMPLETE";
// Without it, Android scales a page's text by the system font size.
const TEXT_ZOOM_PERCENT = 100;

export const printer = {
  async printHtml({ html, width, height }) {
    try {
      await printAsync({ html, width, height, textZoom: TEXT_ZOOM_PERCENT });
    } catch (error) {
      if (error.code !== PRINT_CANCELLED_CODE) throw error;
      throw new DomainError("print/cancelled", "the user closed the print dialog");
    }
  },

  async sharePdf({ fileName, html, width, height }) {
    const { uri } = await printToFileAsync({ html, width, height, textZoom: TEXT_ZOOM_PERCENT });
    const content = await new File(uri).bytes();
    await sharing.shareFile({ fileName, mimeType: "application/pdf", content });
  },
};
