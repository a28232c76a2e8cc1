import { useWatch } from "react-hook-form";
import { listValidLines } from "../../../domain/orders/lineDraft.js";
import { usePackageUse } from "./PackageUseProvider.js";

/** Returns the form's `line` with what packages cover of it, which depends on the other lines. */
export function useCoveredLine(control, line) {
  const { availablePackages, applyPackages } = usePackageUse();
  const lineDrafts = useWatch({ control, name: "lines" });
  if (!line || availablePackages.length === 0) return line;
  const lines = applyPackages(listValidLines(lineDrafts));
  return lines.find(({ serviceId }) => serviceId === line.serviceId);
}
