import { useTranslation } from "react-i18next";
import RecordScreen from "../../components/RecordScreen.js";
import { setMachineArchived } from "../../data/equipment/machines.js";
import { useEquipmentRecord } from "../../hooks/equipment/useEquipment.js";
import { useDurationFormatter } from "../../hooks/useDurationFormatter.js";
import EquipmentDetail from "./EquipmentDetail.js";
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

  function describeLog({ event, orderCode, startedAt, at }) {
    return {
      ...EVENT_STYLES[event],
      title: [t(`machines.events.${event}`), orderCode].filter(Boolean).join(" · "),
      value: startedAt && formatDuration(at - startedAt),
    };
  }

  return (
    <RecordScreen title={t("machines.detailTitle")} result={result}>
      {(machine) => (
        <EquipmentDetail
          title={t("machines.detailTitle")}
          target={target}
          record={machine}
          footer={<MachineActionButton machine={machine} />}
          describeLog={describeLog}
          archiveCommand={setMachineArchived}
          archiveWarning={machine.status === "in_use" && t("machines.inUseWarning")}
        >
          <MachineOverview machine={machine} />
        </EquipmentDetail>
      )}
    </RecordScreen>
  );
}
