import { useTranslation } from "react-i18next";
import RecordScreen from "../../components/RecordScreen.js";
import { useDurationFormatter } from "../../hooks/useDurationFormatter.js";
import { useEquipmentRecord } from "../../hooks/useEquipment.js";
import EquipmentDetail from "./EquipmentDetail.js";
import EquipmentLogRow from "./EquipmentLogRow.js";
import MachineActionButton from "./MachineActionButton.js";
import MachineOverview from "./MachineOverview.js";

const EVENT_STYLES = {
  started: { tone: "aqua", icon: "play-outline" },
  ended: { tone: "success", icon: "checkmark-outline" },
  broken: { tone: "danger", icon: "warning-outline" },
  repaired: { tone: "violet", icon: "build-outline" },
};

export default function MachineDetailScreen({ route }) {
  const { t } = useTranslation();
  const formatDuration = useDurationFormatter();
  const target = { collection: "machines", id: route.params.machineId };
  const result = useEquipmentRecord(target);

  function renderLog(log) {
    return (
      <EquipmentLogRow
        log={log}
        branchId={result.data.branchId}
        title={[t(`machines.events.${log.event}`), log.orderCode].filter(Boolean).join(" · ")}
        value={log.startedAt && formatDuration(log.at - log.startedAt)}
        {...EVENT_STYLES[log.event]}
      />
    );
  }

  return (
    <RecordScreen title={t("machines.detailTitle")} result={result}>
      {(machine) => (
        <EquipmentDetail
          title={t("machines.detailTitle")}
          target={target}
          name={machine.name}
          footer={<MachineActionButton machine={machine} />}
          renderLog={renderLog}
        >
          <MachineOverview machine={machine} />
        </EquipmentDetail>
      )}
    </RecordScreen>
  );
}
