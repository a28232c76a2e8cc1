import { formatPeriod } from "../../../domain/dateFormat.js";
import { html, trustMarkup } from "../../../domain/html.js";
import { colors } from "../../../theme/colors.js";
import { SEAL_SVG } from "./certificateSeal.js";

// Portrait, because Android's print dialog ignores the requested page size.
const A4_POINTS = { width: 595, height: 842 };
const MAX_FULL_SIZE_NAME_LENGTH = 32;
const MAX_FULL_SIZE_TEXT_LENGTH = 155;

// Sizes are relative to the page, so that the certificate also fills a Letter sheet.
const STYLES = trustMarkup(`<style>
  @page { margin: 0; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { display: flex; flex-direction: column; min-height: clamp(120vw, 100vh - 8.5vw, 133vw); margin: 4vw; padding: 1.2vw; border: 0.3vw solid ${colors.primaryDark}; font: 2.3vw/1.4 system-ui, sans-serif; color: ${colors.text}; text-align: center; overflow-wrap: anywhere; }
  header { padding: 8vw 6vw 15vw; color: ${colors.onPrimary}; background: radial-gradient(circle at 100% 0, ${colors.onPrimaryCircle} 28vw, transparent 28.1vw), radial-gradient(circle at 0 100%, ${colors.onPrimaryCircle} 18vw, transparent 18.1vw), linear-gradient(135deg, ${colors.primaryDark}, ${colors.primary}); }
  header p { font-weight: 700; letter-spacing: 0.5vw; text-transform: uppercase; color: ${colors.accent}; }
  h1, h2, h3 { font-family: Georgia, "Noto Serif", serif; line-height: 1.2; }
  h1 { margin-top: 1.5vw; font-size: 5.6vw; }
  main { flex: 1; display: flex; flex-direction: column; justify-content: space-between; padding: 0 6vw 6vw; border: 0.15vw solid ${colors.primaryMuted}; border-top: 0; }
  svg { flex: none; align-self: center; width: 24vw; height: 24vw; margin-top: -9.6vw; }
  main p, dt { color: ${colors.textSecondary}; }
  h2 { margin: 1vw 4vw 2vw; padding-bottom: 2vw; border-bottom: 0.5vw solid ${colors.accent}; font-size: 7vw; font-style: italic; color: ${colors.primary}; }
  strong { font-size: 2.8vw; }
  h3 { margin-top: 1.2vw; font-size: 4vw; }
  dl { display: flex; gap: 3vw; margin-top: 3vw; }
  dl div { flex: 1; padding-top: 1.5vw; border-top: 0.15vw solid ${colors.inputBorder}; }
  dt { font-size: 1.8vw; }
  dd { font-size: 2.1vw; font-weight: 700; }
  .compact { font-size: 1.8vw; }
  .compact header { padding: 5vw 6vw 12vw; }
  .compact h2 { font-size: 3.8vw; }
  .compact h3 { font-size: 3vw; }
  .compact strong, .compact dd { font-size: 1.8vw; }
</style>`);

/** Returns the wording of a passed enrollment's certificate, in the language of `i18n`. */
export function createCertificateText(enrollment, { t, language }) {
  const { organizerName, staffName, businessName, courseTitle, courseDate } = enrollment;
  return {
    documentTitle: `${t("certificate.title")} ${enrollment.certificateNo}`,
    heading: t("certificate.heading"),
    awardedTo: t("certificate.awardedTo"),
    statement: t("certificate.statement"),
    organizerName,
    staffName,
    businessName,
    courseTitle,
    details: [
      { label: t("certificate.date"), value: formatPeriod(courseDate, "longDate", language) },
      { label: t("courses.instructor"), value: enrollment.instructorName },
      { label: t("certificate.number"), value: enrollment.certificateNo },
    ],
  };
}

// Long names and titles would otherwise overflow to a second page.
function needsCompactType({ organizerName, staffName, businessName, courseTitle, details }) {
  const detailText = details.map(({ value }) => value).join("");
  const { length } = organizerName + staffName + businessName + courseTitle + detailText;
  return staffName.length > MAX_FULL_SIZE_NAME_LENGTH || length > MAX_FULL_SIZE_TEXT_LENGTH;
}

/** Returns the argument of `printHtml` and `sharePdf` for a certificate's `text`. */
export function createCertificateDocument(text) {
  const { organizerName, staffName, businessName, courseTitle } = text;
  const details = text.details.map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return {
    ...A4_POINTS,
    title: text.documentTitle,
    html: html`<!doctype html>
      <html>
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${text.documentTitle}</title>
          ${STYLES}
        </head>
        <body class="${needsCompactType(text) && "compact"}">
          <header>
            <p>${organizerName}</p>
            <h1>${text.heading}</h1>
          </header>
          <main>
            ${trustMarkup(SEAL_SVG)}
            <section>
              <p>${text.awardedTo}</p>
              <h2>${staffName}</h2>
              <strong>${businessName}</strong>
            </section>
            <section>
              <p>${text.statement}</p>
              <h3>${courseTitle}</h3>
            </section>
            <dl>${details}</dl>
          </main>
        </body>
      </html>`,
  };
}
