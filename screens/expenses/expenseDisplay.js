const CATEGORY_ICONS = {
  supplies: "flask-outline",
  utilities: "flash-outline",
  gas: "flame-outline",
  transport: "bicycle-outline",
  meals: "restaurant-outline",
  salary: "people-outline",
  rent: "home-outline",
  maintenance: "construct-outline",
  other: "pricetag-outline",
};

/** The business's own categories share one icon. */
export function getCategoryIcon(category) {
  return CATEGORY_ICONS[category] ?? "bookmark-outline";
}

/** Returns a key of `expenses.sources` in the catalogs. */
export function getExpenseSource({ sessionId }) {
  return sessionId ? "cashSession" : "external";
}
