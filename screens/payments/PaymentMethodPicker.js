import { useTranslation } from "react-i18next";
import SegmentedControl from "../../components/SegmentedControl.js";
import { PAYMENT_METHODS } from "../../domain/payments/payment.js";

export default function PaymentMethodPicker({ value, onChange }) {
  const { t } = useTranslation();
  const options = PAYMENT_METHODS.map((method) => ({
    value: method,
    label: t(`paymentMethods.${method}`),
  }));

  return <SegmentedControl options={options} value={value} onChange={onChange} />;
}
