const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join("");
  if (value === null || value === undefined || value === false) return "";
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** Template tag that escapes every value except nested markup. `String(result)` is the HTML. */
export function html(literals, ...values) {
  return new Markup(
    literals.map((literal, index) => literal + renderValue(values[index])).join(""),
  );
}

/** Exempts app-generated `source` (CSS, SVG) from escaping. Never pass user input. */
export function trustMarkup(source) {
  return new Markup(source);
}
