import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import EmptyState from "../../../components/EmptyState.js";
import GroupedList from "../../../components/GroupedList.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import { useDeviceCredential } from "../../../hooks/staff/useSharedDeviceStore.js";
import { useSharedDevices } from "../../../hooks/staff/useStaff.js";
import { useSession } from "../../../hooks/useSession.js";
import RegisterDeviceSheet from "./RegisterDeviceSheet.js";
import SharedDeviceRow from "./SharedDeviceRow.js";
import SharedDeviceSheet from "./SharedDeviceSheet.js";

export default function SharedDeviceListScreen() {
  const { t } = useTranslation();
  const { getBranch } = useSession();
  const devices = useSharedDevices();
  const ownDeviceId = useDeviceCredential()?.deviceId;
  const [selectedDevice, setSelectedDevice] = useState(null);
  const [isRegistering, setIsRegistering] = useState(false);
  const canRegister = devices.data?.every(({ id }) => id !== ownDeviceId);

  return (
    <ScreenContainer
      title={t("sharedDevices.title")}
      isScrollable={false}
      footer={
        canRegister && (
          <Button
            icon="phone-portrait-outline"
            label={t("sharedDevices.register")}
            onPress={() => setIsRegistering(true)}
          />
        )
      }
    >
      <GroupedList
        result={devices}
        emptyState={
          <EmptyState
            illustration="cashRegister"
            title={t("sharedDevices.emptyTitle")}
            hint={t("sharedDevices.emptyHint")}
          />
        }
        getGroupTitle={({ branchId }) => getBranch(branchId).name}
        renderRow={(device) => (
          <SharedDeviceRow
            device={device}
            isOwnDevice={device.id === ownDeviceId}
            onPress={setSelectedDevice}
          />
        )}
      />
      {isRegistering && <RegisterDeviceSheet onClose={() => setIsRegistering(false)} />}
      {selectedDevice && (
        <SharedDeviceSheet device={selectedDevice} onClose={() => setSelectedDevice(null)} />
      )}
    </ScreenContainer>
  );
}
