/** Joins the parts of a subtitle, and skips the falsy ones. */
export function joinDetails(details) {
  return details.filter(Boolean).join(" · ");
}
