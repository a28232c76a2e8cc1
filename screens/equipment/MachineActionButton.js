import { useState } from "react";
import { useTranslation } from "react-i18next";
import SaveButton from "../../components/SaveButton.js";
import { useRecordMachineEvent } from "../../hooks/equipment/useMachines.js";
import { useErrorToast } from "../../hooks/useErrorMessage.js";
import StartMachineSheet from "./StartMachineSheet.js";

const NEXT_EVENTS = { ok: "started", in_use: "ended", broken: "repaired" };

export default function MachineActionButton({ machine, ...buttonProps }) {
  const { t } = useTranslation();
  const [isStarting, setIsStarting] = useState(false);
  const event = NEXT_EVENTS[machine.status];
  const recordEvent = useRecordMachineEvent(machine, {
    successMessage: t("machines.availableToast", { name: machine.name }),
    onError: useErrorToast(),
  });

  return (
    <>
      <SaveButton
        mutation={recordEvent}
        label={t(`machines.actions.${event}`)}
        onPress={() => (event === "started" ? setIsStarting(true) : recordEvent.run({ event }))}
        {...buttonProps}
      />
      {isStarting && <StartMachineSheet machine={machine} onClose={() => setIsStarting(false)} />}
    </>
  );
}
