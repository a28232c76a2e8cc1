import { useTranslation } from "react-i18next";
import { useDevice } from "../hooks/useDevice.js";
import EmptyState from "./EmptyState.js";

/** A denied permission. `hint` says why it is needed; `children` hold the fallback. */
export default function PermissionState(props) {
  const { t } = useTranslation();
  const { linking } = useDevice();
  const action = {
    label: t("common.openSettings"),
    icon: "settings-outline",
    onPress: linking.openSettings,
  };

  return <EmptyState tone="warning" action={action} {...props} />;
}
