import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import AmountInput from "../../components/AmountInput.js";
import ErrorText from "../../components/ErrorText.js";
import Row from "../../components/Row.js";
import RupiahField from "../../components/RupiahField.js";
import Text from "../../components/Text.js";
import TextButton from "../../components/TextButton.js";
import { splitIntoChunks } from "../../domain/collections.js";
import { PAYMENT_METHODS, suggestTenderedAmounts } from "../../domain/payments/payment.js";
import { spacing } from "../../theme/index.js";
import PaymentMethodPicker from "./PaymentMethodPicker.js";
import QrisCard from "./QrisCard.js";

function SingleTenderFields({ tenderForm, qrisCard }) {
  const { t } = useTranslation();
  const { method, balanceIdr, texts, fieldErrors } = tenderForm;
  const isCash = method === "cash";
  const presets = [
    { amountIdr: balanceIdr, label: isCash ? t("payments.exactCash") : t("payments.fullAmount") },
    ...(isCash ? suggestTenderedAmounts(balanceIdr) : []).map((amountIdr) => ({ amountIdr })),
  ];
  const isExact = tenderForm.payment?.amountIdr === balanceIdr;

  return (
    <>
      <PaymentMethodPicker value={method} onChange={tenderForm.selectMethod} />
      {qrisCard}
      <AmountInput
        label={isCash ? t("payments.tendered") : t("payments.amount")}
        action={{ label: t("payments.split.start"), onPress: tenderForm.startSplit }}
        presets={isCash || !isExact ? presets : []}
        value={texts[method]}
        error={fieldErrors[method]}
        onChange={(text) => tenderForm.setAmountText(method, text)}
      />
    </>
  );
}

function SplitTenderFields({ tenderForm, qrisCard }) {
  const { t } = useTranslation();
  const { texts, fieldErrors } = tenderForm;
  const focusedMethod = tenderForm.method === "cash" ? "qris" : tenderForm.method;

  return (
    <>
      <Row>
        <Text variant="caption" tone="secondary" style={styles.fill}>
          {t("payments.split.hint")}
        </Text>
        <TextButton label={t("payments.split.end")} onPress={tenderForm.endSplit} />
      </Row>
      {splitIntoChunks(PAYMENT_METHODS, 2).map((methods) => (
        <Row key={methods[0]} align="flex-start" gap={spacing.md}>
          {methods.map((method) => (
            <RupiahField
              key={method}
              label={t(`paymentMethods.${method}`)}
              variant="section"
              autoFocus={method === focusedMethod}
              value={texts[method]}
              error={fieldErrors[method]}
              onChange={(text) => tenderForm.setAmountText(method, text)}
              style={styles.fill}
            />
          ))}
        </Row>
      ))}
      {qrisCard}
    </>
  );
}

/** The methods and amounts of a `useTenderForm`, with the QRIS code of `branchId`. */
export default function TenderFields({ tenderForm, branchId }) {
  const Fields = tenderForm.isSplit ? SplitTenderFields : SingleTenderFields;
  const qrisIdr = tenderForm.tenders.find(({ method }) => method === "qris")?.tenderedIdr ?? 0;
  const usesQris = tenderForm.isSplit ? qrisIdr > 0 : tenderForm.method === "qris";

  return (
    <>
      <Fields
        tenderForm={tenderForm}
        qrisCard={usesQris && <QrisCard branchId={branchId} amountIdr={qrisIdr} />}
      />
      <ErrorText error={tenderForm.error} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
