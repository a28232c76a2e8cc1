import { createContext, useContext, useState } from "react";
import {
  coverLines,
  listAvailablePackages,
  toPackageInput,
} from "../../../domain/prepaid/packageUse.js";
import { useFrozenValue } from "../../../hooks/useFrozenValue.js";
import { useNow } from "../../../hooks/useNow.js";

const PackageUseContext = createContext(null);

/**
 * Returns `{ availablePackages, usePackages, setUsePackages, applyPackages, getPackageInput }`
 * for the order form around the caller.
 */
export function usePackageUse() {
  return useContext(PackageUseContext);
}

/**
 * Applies a customer's `packages` in the order form that `mutation` saves. An edit has `savedLines`,
 * and a restored draft its `initialChoice`, `{ customerId, usePackages }`.
 */
export default function PackageUseProvider({
  customerId,
  packages,
  savedLines,
  initialChoice = null,
  mutation,
  children,
}) {
  const now = useNow();
  const [choice, setChoice] = useState(initialChoice);
  const [expiredIds, setExpiredIds] = useState([]);
  // A listener can deliver the reduced remainder before the save resolves.
  const shownPackages = useFrozenValue(packages, mutation.isPending || mutation.isSuccess);

  // The server's clock decides an expiry.
  const expiredId =
    mutation.error?.code === "prepaid/package-expired" && mutation.error.details.customerPackageId;
  if (expiredId && !expiredIds.includes(expiredId)) setExpiredIds([...expiredIds, expiredId]);

  const validPackages = shownPackages.filter(({ id }) => !expiredIds.includes(id));
  const availablePackages = listAvailablePackages(validPackages, now, savedLines);
  const usePackages = choice?.customerId === customerId ? choice.usePackages : null;
  const value = {
    availablePackages,
    usePackages,
    applyPackages: (lines) => coverLines(lines, { availablePackages, usePackages, savedLines }),
    getPackageInput: (coveredLines) => toPackageInput(coveredLines, usePackages),
    setUsePackages: (isOn) => setChoice({ customerId, usePackages: isOn }),
  };

  return <PackageUseContext value={value}>{children}</PackageUseContext>;
}
