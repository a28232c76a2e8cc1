import { useState } from "react";
import PrepaidSale from "./PrepaidSale.js";

/** Returns the actions that start a top-up or a package sale, and the `sheet` to render. */
export function usePrepaidSale(customer) {
  const [kind, setKind] = useState(null);

  return {
    openTopUp: () => setKind("topUp"),
    openPackages: () => setKind("package"),
    sheet: kind && <PrepaidSale kind={kind} customer={customer} onClose={() => setKind(null)} />,
  };
}
