import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import ListCard from "../../components/ListCard.js";
import ReasonField from "../../components/ReasonField.js";
import SwitchField from "../../components/SwitchField.js";
import Text from "../../components/Text.js";
import { voidPayment } from "../../data/payments/commands.js";
import { DEPOSIT_METHOD } from "../../domain/payments/payment.js";
import { getAffectedSessionId } from "../../domain/payments/paymentReversal.js";
import { voidFormSchema } from "../../domain/payments/paymentSchemas.js";
import { getReversibleAmount } from "../../domain/payments/planVoid.js";
import { useCashSession } from "../../hooks/cash/useCashSessions.js";
import { useOrderMutation } from "../../hooks/orders/useOrderMutations.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useFrozenValue } from "../../hooks/useFrozenValue.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useSession } from "../../hooks/useSession.js";
import PrepaidReturnNotice from "../prepaid/order/PrepaidReturnNotice.js";
import SurplusNotice from "../prepaid/order/SurplusNotice.js";
import ReplacementFields from "./ReplacementFields.js";

function getTexts(t, { kind, isReplaced, values }) {
  if (kind === "refund") {
    return {
      title: t("corrections.void.refundTitle"),
      message: t("corrections.void.refundMessage", values),
      submit: t("corrections.void.refundAction"),
      done: t("corrections.void.refundDone"),
    };
  }
  return {
    title: t("payments.void.title"),
    message: t("corrections.void.message", values),
    submit: isReplaced ? t("corrections.void.replaceAction") : t("payments.void.action"),
    done: isReplaced ? t("corrections.void.replaced") : t("payments.void.done", values),
  };
}

/** Voids a payment or a refund of `order`. */
export default function VoidPaymentSheet({ order, payment, onClose }) {
  const { t } = useTranslation();
  const { id: paymentId, kind, method, staffName } = payment;
  const { formatDate } = useFormatters(useSession().getBranch(payment.branchId).timeZone);
  const sessionId = getAffectedSessionId(payment);
  const cashSession = useCashSession(sessionId).data;
  const amountIdr = Math.abs(payment.amountIdr);
  const form = useSchemaForm(voidFormSchema, {
    reason: "",
    isReplaced: false,
    replacement: { orderId: order.id, method, amountIdr },
  });
  const isReplaced = useWatch({ control: form.control, name: "isReplaced" });
  const time = formatDate(payment.createdAt, "dayMonthTime");
  const values = {
    method: t(`paymentMethods.${method}`),
    amountIdr,
    code: order.code,
    staffName,
    time,
  };
  const texts = getTexts(t, { kind, isReplaced, values });
  const mutation = useOrderMutation(voidPayment, order, {
    getAmount: () => amountIdr,
    successMessage: texts.done,
    onSuccess: onClose,
  });
  const paidIdr = useFrozenValue(getReversibleAmount({ order, payment }), mutation.isPending);
  const isPartlyRefunded = kind === "payment" && paidIdr > 0 && paidIdr < amountIdr;

  return (
    <FormSheet
      title={texts.title}
      form={form}
      mutation={mutation}
      submitLabel={texts.submit}
      submitVariant={isReplaced ? "primary" : "danger"}
      onSubmit={({ reason, replacement = null }) =>
        mutation.run({ paymentId, reason, replacement })
      }
      onClose={onClose}
    >
      <Text tone="secondary">{texts.message}</Text>
      {method === DEPOSIT_METHOD && (
        <PrepaidReturnNotice
          customerName={order.customerName}
          depositIdr={Math.min(amountIdr, paidIdr)}
        />
      )}
      <SurplusNotice payment={payment} />
      {isPartlyRefunded && !isReplaced && (
        <Banner tone="warning" message={t("corrections.void.partlyRefunded", { paidIdr })} />
      )}
      {cashSession?.status === "closed" && (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          title={t("corrections.void.closedSessionTitle")}
          message={t("corrections.void.closedSessionMessage")}
        />
      )}
      {kind === "payment" && sessionId !== null && (
        <ListCard>
          <FormField
            form={form}
            name="isReplaced"
            as={SwitchField}
            label={t("corrections.void.replace")}
            hint={t("corrections.void.replaceHint")}
          />
        </ListCard>
      )}
      {isReplaced && <ReplacementFields form={form} order={order} />}
      <FormField form={form} name="reason" as={ReasonField} multiline />
    </FormSheet>
  );
}
