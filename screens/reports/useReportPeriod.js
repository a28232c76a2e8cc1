import { useState } from "react";
import {
  changePeriodUnit,
  getPeriodUnit,
  PERIOD_FORMATS,
  toZonedMoment,
} from "../../domain/businessDate.js";
import { useNow } from "../../hooks/useNow.js";
import { useSelectedBranches } from "../../hooks/useSelectedBranches.js";
import { useSession } from "../../hooks/useSession.js";

/** Holds the selected period, which starts as `initialPeriod` or else the current month. */
export function useReportPeriod(initialPeriod) {
  const now = useNow();
  const { activeBranch } = useSession();
  const branches = useSelectedBranches();

  function getCurrentPeriod(periodUnit, { timeZone } = activeBranch) {
    return toZonedMoment(now, timeZone).format(PERIOD_FORMATS[periodUnit]);
  }

  const [period, setPeriod] = useState(initialPeriod ?? getCurrentPeriod("month"));
  const unit = getPeriodUnit(period);
  const currentPeriods = branches.map((branch) => getCurrentPeriod(unit, branch));

  return {
    now,
    period,
    unit,
    maxPeriod: currentPeriods.sort().at(-1),
    setPeriod,
    setUnit: (nextUnit) => setPeriod(changePeriodUnit(period, getCurrentPeriod(nextUnit))),
  };
}
