import { useTranslation } from "react-i18next";
import QueryView from "../../components/QueryView.js";
import { useWorkers } from "../../hooks/orders/useWorkers.js";
import { useSession } from "../../hooks/useSession.js";
import WorkerPicker from "../orders/WorkerPicker.js";

/** Chooses who is credited with the stages that the next scans complete. */
export default function BatchWorkerPicker({ value, onChange }) {
  const { t } = useTranslation();
  const result = useWorkers(useSession().selectedBranchId);

  return (
    <QueryView result={result} skeletonHeights={[66]}>
      {(workers) => (
        <WorkerPicker
          label={t("scanner.worker")}
          workers={workers}
          value={value}
          onChange={onChange}
        />
      )}
    </QueryView>
  );
}
