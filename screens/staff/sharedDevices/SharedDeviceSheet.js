import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import FormSheet from "../../../components/FormSheet.js";
import TextButton from "../../../components/TextButton.js";
import { revokeSharedDevice, updateSharedDevice } from "../../../data/staff/sharedDevices.js";
import { sharedDeviceSettingsSchema } from "../../../domain/staff/sharedDevice.js";
import {
  removeDeviceCredential,
  useDeviceCredential,
} from "../../../hooks/staff/useSharedDeviceStore.js";
import { useDevice } from "../../../hooks/useDevice.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import SharedDeviceFields from "./SharedDeviceFields.js";

export default function SharedDeviceSheet({
  device: { id: deviceId, name, idleMinutes },
  onClose,
}) {
  const { t } = useTranslation();
  const { secureStorage } = useDevice();
  const isOwnDevice = useDeviceCredential()?.deviceId === deviceId;
  const [isRevoking, setIsRevoking] = useState(false);
  const form = useSchemaForm(sharedDeviceSettingsSchema, { name, idleMinutes });
  const update = useMutation(updateSharedDevice, {
    successMessage: t("sharedDevices.saved"),
    onSuccess: onClose,
  });
  const revocation = useMutation(revokeSharedDevice, {
    successMessage: t("sharedDevices.revoked", { name }),
    onSuccess() {
      onClose();
      if (isOwnDevice) removeDeviceCredential(secureStorage);
    },
  });

  return (
    <FormSheet
      title={name}
      form={form}
      mutation={update}
      submitLabel={t("common.save")}
      onSubmit={(values) => update.run({ deviceId, ...values })}
      onClose={onClose}
    >
      <SharedDeviceFields form={form} />
      <TextButton
        tone="danger"
        label={t("sharedDevices.revoke")}
        onPress={() => setIsRevoking(true)}
      />
      {isRevoking && (
        <ConfirmSheet
          isDestructive
          title={t("sharedDevices.revokeTitle", { name })}
          message={t("sharedDevices.revokeMessage")}
          confirmLabel={t("sharedDevices.confirmRevoke")}
          mutation={revocation}
          onConfirm={() => revocation.run({ deviceId })}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </FormSheet>
  );
}
