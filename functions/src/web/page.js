import { createHash } from "node:crypto";
import { html, trustMarkup } from "../../../domain/html.js";
import { colors } from "../../../theme/colors.js";
import { STYLE_SHEET } from "./styleSheet.js";

export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash("sha256").update(STYLE_SHEET).digest("base64")}'`,
  "img-src data:",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join("; ");

/** Returns a whole HTML document, which needs no further request. */
export function renderPage({ language = "id", title, body }) {
  const styleElement = trustMarkup(`<style>${STYLE_SHEET}</style>`);
  const unindentedBody = trustMarkup(String(body).replace(/\n\s+/g, "\n"));
  return String(
    html`<!doctype html>
      <html lang="${language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
          <meta name="format-detection" content="telephone=no" />
          <meta name="theme-color" content="${colors.page}" />
          <link rel="icon" href="data:," />
          <title>${title}</title>
          ${styleElement}
        </head>
        <body>
          ${unindentedBody}
        </body>
      </html>`,
  );
}
