import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import AmountInput from "../../../components/AmountInput.js";
import Banner from "../../../components/Banner.js";
import FormField from "../../../components/FormField.js";
import FormSheet from "../../../components/FormSheet.js";
import { acceptDriverCash } from "../../../data/deliveries/commands.js";
import { acceptDriverCashSchema } from "../../../domain/deliveries/deliverySchemas.js";
import { sumHeldCash } from "../../../domain/deliveries/driverCash.js";
import { getOrderScope } from "../../../domain/saves/pendingSave.js";
import { useRecoverableMutation } from "../../../hooks/saves/useRecoverableMutation.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import { useRequiredCashSession } from "../../payments/useRequiredCashSession.js";
import HeldCashBanner from "./HeldCashBanner.js";
import HeldCashList from "./HeldCashList.js";

const formSchema = acceptDriverCashSchema.pick({ receivedIdr: true });

/** `deliveries` are one driver's for one branch, as they were when the sheet opened. */
export default function AcceptCashSheet({ deliveries, onClose }) {
  const { t } = useTranslation();
  const [{ branchId, driverName: name }] = deliveries;
  const heldIdr = sumHeldCash(deliveries);
  const cashSession = useRequiredCashSession(branchId);
  const form = useSchemaForm(formSchema, { receivedIdr: heldIdr });
  const typedIdr = formSchema.safeParse(useWatch({ control: form.control })).data?.receivedIdr;
  const mutation = useRecoverableMutation(acceptDriverCash, {
    scopes: deliveries.map(({ orderId }) => getOrderScope(orderId)),
    describeInput: ({ receivedIdr }) => ({ subject: name, amountIdr: receivedIdr }),
    successMessage: t("driverCash.accepted", { name }),
    onSuccess: onClose,
  });

  function acceptCash({ receivedIdr }) {
    const deliveryIds = deliveries.map(({ id }) => id);
    cashSession.runInSession((sessionId) =>
      mutation.run({ sessionId, deliveryIds, expectedHeldIdr: heldIdr, receivedIdr }),
    );
  }

  return (
    <FormSheet
      title={t("driverCash.acceptTitle", { name })}
      form={form}
      mutation={{ ...mutation, isDisabled: mutation.isDisabled || cashSession.isLoading }}
      submitLabel={t("driverCash.confirmAccept")}
      onSubmit={acceptCash}
      onClose={onClose}
    >
      <HeldCashBanner heldIdr={heldIdr} />
      <FormField form={form} name="receivedIdr" as={AmountInput} label={t("driverCash.received")} />
      {typedIdr < heldIdr && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t("driverCash.shortfall", { amountIdr: heldIdr - typedIdr })}
          message={t("driverCash.shortfallHint", { name })}
        />
      )}
      <HeldCashList deliveries={deliveries} />
      {cashSession.prompt}
    </FormSheet>
  );
}
