import { createInstance } from "i18next";
import { formatPeriod } from "../domain/dateFormat.js";
import { formatInteger, formatRupiah } from "../domain/money.js";
import { catalogs as englishCatalogs } from "./en/index.js";
import { catalogs as indonesianCatalogs } from "./id/index.js";

export const DEFAULT_LANGUAGE = "id";
export const LANGUAGES = ["id", "en"];

/** Each catalog owns its top-level keys, except `errors`, to which all of them add. */
function mergeCatalogs(catalogs) {
  const errors = Object.assign({}, ...catalogs.map((catalog) => catalog.errors));
  return Object.assign({}, ...catalogs, { errors });
}

export function resolveLanguage(languageCode) {
  return LANGUAGES.includes(languageCode) ? languageCode : DEFAULT_LANGUAGE;
}

export const i18n = createInstance();

i18n.init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React Native renders text literally; HTML output is escaped by domain/html.js.
  interpolation: { escapeValue: false },
  resources: {
    id: { translation: mergeCatalogs(indonesianCatalogs) },
    en: { translation: mergeCatalogs(englishCatalogs) },
  },
});
i18n.services.formatter.add("rupiah", formatRupiah);
i18n.services.formatter.add("integer", formatInteger);
i18n.services.formatter.add("day", (date, language) => formatPeriod(date, "longDate", language));
