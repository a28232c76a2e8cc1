import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Illustration from "../../components/Illustration.js";
import PaginatedList from "../../components/PaginatedList.js";
import StatusBadge from "../../components/StatusBadge.js";
import { useMachines } from "../../hooks/equipment/useMachines.js";
import { useSession } from "../../hooks/useSession.js";
import EquipmentCard from "./EquipmentCard.js";
import { MACHINE_ILLUSTRATIONS, MACHINE_STATUS_STYLES } from "./equipmentDisplay.js";
import MachineActionButton from "./MachineActionButton.js";
import MachineActivity from "./MachineActivity.js";

export default function MachineList({ archived = false, emptyState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const machines = useMachines(useSession().selectedBranchId, archived);

  function renderMachine({ item: machine }) {
    const statusStyle = MACHINE_STATUS_STYLES[machine.status];
    return (
      <EquipmentCard
        record={machine}
        leading={<Illustration name={MACHINE_ILLUSTRATIONS[machine.kind]} size={48} />}
        subtitle={t(`machines.kinds.${machine.kind}`)}
        trailing={<StatusBadge label={t(`machines.statuses.${machine.status}`)} {...statusStyle} />}
        status={
          <MachineActivity machine={machine} variant="caption" tone="secondary" numberOfLines={2} />
        }
        // The list recycles cards, and the button's save state belongs to one machine.
        actions={
          <MachineActionButton key={machine.id} machine={machine} variant="tonal" size="small" />
        }
        onPress={() => navigation.navigate("MachineDetail", { machineId: machine.id })}
      />
    );
  }

  return (
    <PaginatedList
      result={machines}
      skeletonHeights={[128, 128, 128, 128]}
      emptyState={emptyState}
      renderItem={renderMachine}
    />
  );
}
