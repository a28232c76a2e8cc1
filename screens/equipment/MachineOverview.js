import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Column from "../../components/Column.js";
import HeroCard from "../../components/HeroCard.js";
import IconButton from "../../components/IconButton.js";
import IllustrationTile from "../../components/IllustrationTile.js";
import ReasonSheet from "../../components/ReasonSheet.js";
import Row from "../../components/Row.js";
import StatusBadge from "../../components/StatusBadge.js";
import Text from "../../components/Text.js";
import { useRecordMachineEvent } from "../../hooks/equipment/useMachines.js";
import { useSession } from "../../hooks/useSession.js";
import { spacing } from "../../theme/index.js";
import { MACHINE_ILLUSTRATIONS, MACHINE_STATUS_STYLES } from "./equipmentDisplay.js";
import MachineActivity from "./MachineActivity.js";
import MachineFormSheet from "./MachineFormSheet.js";

export default function MachineOverview({ machine }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, kind, status, orderId, branchId, archived } = machine;
  const branch = useSession().getBranch(branchId);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const reportFault = useRecordMachineEvent(machine, {
    successMessage: t("machines.brokenToast", { name }),
    onSuccess: closeSheet,
  });

  return (
    <>
      <HeroCard>
        <Row gap={spacing.md}>
          <IllustrationTile name={MACHINE_ILLUSTRATIONS[kind]} />
          <Column fill>
            <Text
              variant="caption"
              tone="inverse"
            >{`${t(`machines.kinds.${kind}`)} · ${branch.name}`}</Text>
            <Text variant="title" tone="inverse">
              {name}
            </Text>
          </Column>
          {orderId !== null && (
            <IconButton
              icon="receipt-outline"
              variant="inverse"
              label={t("machines.openOrder")}
              onPress={() => navigation.navigate("OrderDetail", { orderId })}
            />
          )}
        </Row>
        {!archived && (
          <Row>
            <StatusBadge
              label={t(`machines.statuses.${status}`)}
              {...MACHINE_STATUS_STYLES[status]}
            />
            <Column fill>
              <MachineActivity machine={machine} variant="label" tone="inverse" />
            </Column>
          </Row>
        )}
      </HeroCard>
      {!archived && (
        <Row>
          <Button
            fill
            variant="tonal"
            size="small"
            icon="create-outline"
            label={t("machines.edit")}
            onPress={() => setOpenSheet("edit")}
          />
          {status !== "broken" && (
            <Button
              fill
              variant="dangerTonal"
              size="small"
              icon="warning-outline"
              label={t("machines.actions.broken")}
              onPress={() => setOpenSheet("fault")}
            />
          )}
        </Row>
      )}
      {openSheet === "edit" && <MachineFormSheet machine={machine} onClose={closeSheet} />}
      {openSheet === "fault" && (
        <ReasonSheet
          title={t("machines.actions.broken")}
          message={t("machines.brokenMessage", { name })}
          confirmLabel={t("machines.actions.broken")}
          mutation={reportFault}
          onConfirm={(reason) => reportFault.run({ event: "broken", reason })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
