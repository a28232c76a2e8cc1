import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import Button from "../../components/Button.js";
import ErrorText from "../../components/ErrorText.js";
import FormField from "../../components/FormField.js";
import OfflineBanner from "../../components/OfflineBanner.js";
import SaveButton from "../../components/SaveButton.js";
import Sheet from "../../components/Sheet.js";
import { setRackCode } from "../../data/orders/orderUpdates.js";
import { optionalNameSchema } from "../../domain/fieldSchemas.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import MessageSheet from "../messages/MessageSheet.js";
import OrderSubjectCard from "./OrderSubjectCard.js";

const rackFormSchema = z.object({ rackCode: optionalNameSchema });

/** Edits `order`'s rack. With `offersMessage`, the main action continues to the ready message. */
export default function RackSheet({ order, offersMessage = false, onClose }) {
  const { t } = useTranslation();
  const [isMessageOpen, setIsMessageOpen] = useState(false);
  const form = useSchemaForm(rackFormSchema, { rackCode: order.rackCode });
  const { isDirty } = form.formState;
  const mutation = useMutation(setRackCode, { onSuccess: (_, { onSaved }) => onSaved() });

  function createSubmitHandler(onSaved) {
    return form.handleSubmit(({ rackCode }) => {
      if (isDirty) mutation.run({ orderId: order.id, rackCode, onSaved });
      else onSaved();
    });
  }

  if (isMessageOpen) return <MessageSheet order={order} kind="ready" onClose={onClose} />;

  const buttons = offersMessage ? (
    <>
      <SaveButton
        mutation={mutation}
        icon="logo-whatsapp"
        label={t("orders.ready.notify")}
        onPress={createSubmitHandler(() => setIsMessageOpen(true))}
      />
      <Button
        variant="tonal"
        label={t("orders.ready.skipMessage")}
        disabled={mutation.isPending || mutation.isDisabled}
        onPress={createSubmitHandler(onClose)}
      />
    </>
  ) : (
    <SaveButton
      mutation={mutation}
      label={t("orders.rack.save")}
      onPress={createSubmitHandler(onClose)}
    />
  );

  return (
    <Sheet
      title={offersMessage ? t("orders.ready.title", { code: order.code }) : t("orders.rack.title")}
      hasUnsavedChanges={isDirty}
      isBusy={mutation.isPending}
      onClose={onClose}
      footer={
        <>
          <ErrorText error={mutation.error} />
          {buttons}
        </>
      }
    >
      <OfflineBanner isForm />
      <OrderSubjectCard order={order} />
      <FormField
        form={form}
        name="rackCode"
        label={t("orders.rack.label")}
        placeholder={t("orders.rack.placeholder")}
        icon="file-tray-stacked-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!offersMessage}
      />
    </Sheet>
  );
}
