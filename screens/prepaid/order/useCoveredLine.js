import { useWatch } from "react-hook-form";
import { lineDraftSchema, listValidLines } from "../../../domain/orders/lineDraft.js";
import { usePackageUse } from "./PackageUseProvider.js";

/**
 * Returns the line of `draft` with what packages cover of it, or undefined for an invalid draft.
 * A package has one unit, so only the form's lines in the same unit can change that.
 */
export function useCoveredLine(control, draft) {
  const { availablePackages, applyPackages } = usePackageUse();
  const unitLines = useWatch({
    control,
    name: "lines",
    compute: (drafts) =>
      listValidLines(drafts.filter(({ terms }) => terms.unit === draft.terms.unit)),
  });
  const line = lineDraftSchema.safeParse(draft).data;
  if (!line || availablePackages.length === 0) return line;
  return applyPackages(unitLines).find(({ serviceId }) => serviceId === line.serviceId);
}
