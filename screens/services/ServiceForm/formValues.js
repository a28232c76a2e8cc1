import { formatDecimal } from "../../../domain/quantity.js";
import { suggestServiceTerms } from "../../../domain/services/serviceSuggestions.js";

const DEFAULT_TURNAROUND_HOURS = { regular: 48, express: 24, rapid: 6 };

export function createBlankSpeed(speed) {
  return {
    speed,
    priceIdr: "",
    turnaroundHours: DEFAULT_TURNAROUND_HOURS[speed],
    branchPricesIdr: {},
  };
}

export const BLANK_TERMS = {
  name: "",
  unit: "kg",
  ...suggestServiceTerms("", "kg"),
  minimumQty: 0,
  requiresIroning: true,
  excludedBranchIds: [],
  speeds: [createBlankSpeed("regular")],
};

/** `terms` is an output of `serviceGroupSchema`. */
export function toFormValues({ minimumQty, speeds, ...terms }, branches) {
  const blankPrices = Object.fromEntries(branches.map(({ id }) => [id, ""]));
  return {
    ...terms,
    minimumQty: minimumQty > 0 ? formatDecimal(minimumQty) : "",
    speeds: speeds.map((speed) => ({
      ...speed,
      branchPricesIdr: { ...blankPrices, ...speed.branchPricesIdr },
    })),
  };
}
