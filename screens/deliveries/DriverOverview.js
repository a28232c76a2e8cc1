import QueryView from "../../components/QueryView.js";
import { useDrivers } from "../../hooks/deliveries/useDrivers.js";
import { combineResults } from "../../hooks/useLiveData.js";
import { useSession } from "../../hooks/useSession.js";
import DriverMap from "./DriverMap.js";

/** `deliveries` is the query result of the selected branch's open deliveries. */
export default function DriverOverview({ deliveries }) {
  const { selectedBranchId } = useSession();
  const result = combineResults({ drivers: useDrivers(), deliveries });

  function servesSelectedBranch({ id, branchId }) {
    return (
      selectedBranchId === null ||
      branchId === selectedBranchId ||
      deliveries.data.some(({ driverId }) => driverId === id)
    );
  }

  return (
    <QueryView result={result} skeletonHeights={[320, 72, 72]}>
      {({ drivers }) => (
        <DriverMap drivers={drivers.filter(servesSelectedBranch)} deliveries={deliveries} />
      )}
    </QueryView>
  );
}
