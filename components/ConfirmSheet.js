import { useTranslation } from "react-i18next";
import Button from "./Button.js";
import ErrorText from "./ErrorText.js";
import OfflineBanner from "./OfflineBanner.js";
import Sheet from "./Sheet.js";
import Text from "./Text.js";

/** Pass `mutation` when confirming saves something, to show its progress and error. */
export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  mutation,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();

  return (
    <Sheet
      title={title}
      isBusy={mutation?.isPending}
      onClose={onClose}
      footer={
        <>
          <ErrorText error={mutation?.error} />
          <Button
            variant={isDestructive ? "danger" : "primary"}
            label={confirmLabel}
            isLoading={mutation?.isPending}
            disabled={mutation?.isDisabled}
            onPress={onConfirm}
          />
          <Button
            variant="tonal"
            label={cancelLabel ?? t("common.cancel")}
            disabled={mutation?.isPending}
            onPress={onClose}
          />
        </>
      }
    >
      {mutation && <OfflineBanner hasSave />}
      <Text tone="secondary">{message}</Text>
      {children}
    </Sheet>
  );
}
