// Zero-width and directional marks, which chat apps add to copied text.
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** Returns single-line text without invisible marks or repeated whitespace. */
export function normalizeText(text) {
  return String(text ?? "")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(/\s+/g, " ")
    .trim();
}

/** Returns a typed code in its canonical form: upper case, without spaces or hyphens. */
export function normalizeCode(text) {
  return normalizeText(text)
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, "");
}

/** Replaces each known `{name}` in one pass, so a value that holds a placeholder stays text. */
export function fillTemplate(template, values) {
  return template.replace(/\{(\w+)\}/g, (placeholder, name) =>
    Object.hasOwn(values, name) ? String(values[name]) : placeholder,
  );
}
