import { useTranslation } from "react-i18next";
import FormField from "../../../components/FormField.js";
import FormSheet from "../../../components/FormSheet.js";
import Text from "../../../components/Text.js";
import { DEFAULT_IDLE_MINUTES, newSharedDeviceSchema } from "../../../domain/staff/sharedDevice.js";
import { startSharingDevice } from "../../../hooks/staff/useSharedDeviceStore.js";
import { useDevice } from "../../../hooks/useDevice.js";
import { useDocumentId } from "../../../hooks/useDocumentId.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import { useSession } from "../../../hooks/useSession.js";
import BranchSelectField from "../BranchSelectField.js";
import SharedDeviceFields from "./SharedDeviceFields.js";

export default function RegisterDeviceSheet({ onClose }) {
  const { t } = useTranslation();
  const { secureStorage } = useDevice();
  const { activeBranch, branches } = useSession();
  const deviceId = useDocumentId();
  const form = useSchemaForm(newSharedDeviceSchema, {
    name: t("sharedDevices.defaultName"),
    branchId: activeBranch.id,
    idleMinutes: DEFAULT_IDLE_MINUTES,
  });
  const mutation = useMutation(
    (client, values) => startSharingDevice(client, secureStorage, { deviceId, ...values }),
    { sourceName: "registerSharedDevice" },
  );

  return (
    <FormSheet
      title={t("sharedDevices.registerTitle")}
      form={form}
      mutation={mutation}
      submitLabel={t("sharedDevices.confirmRegister")}
      onClose={onClose}
    >
      <Text tone="secondary">{t("sharedDevices.registerMessage")}</Text>
      {branches.length > 1 && <FormField form={form} name="branchId" as={BranchSelectField} />}
      <SharedDeviceFields form={form} />
    </FormSheet>
  );
}
