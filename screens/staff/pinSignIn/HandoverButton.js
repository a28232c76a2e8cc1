import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import { useSignOut } from "../../../hooks/account/useSignOut.js";
import { useDeviceCredential } from "../../../hooks/staff/useSharedDeviceStore.js";

/** On a shared device, returns to the staff list for the next shift. Renders nothing elsewhere. */
export default function HandoverButton(buttonProps) {
  const { t } = useTranslation();
  const credential = useDeviceCredential();
  const signOut = useSignOut();
  if (!credential) return null;

  return (
    <Button icon="swap-horizontal" label={t("pins.handOver")} onPress={signOut} {...buttonProps} />
  );
}
