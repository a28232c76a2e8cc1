import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import DetailRow from "../../components/DetailRow.js";
import Sheet from "../../components/Sheet.js";
import SuccessHeader from "../../components/SuccessHeader.js";
import { formatRupiah } from "../../domain/money.js";
import SurplusBanner from "../prepaid/order/SurplusBanner.js";
import ChangeBanner from "./ChangeBanner.js";

/** Shows a payment's `result`: what was recorded, the change, and a handover that failed. */
export default function PaymentResultSheet({ result, message, onClose, children }) {
  const { t } = useTranslation();
  const { amountIdr, changeIdr, handoverError } = result;

  return (
    <Sheet footer={<Button label={t("common.done")} onPress={onClose} />} onClose={onClose}>
      <SuccessHeader title={t("payments.recorded")} message={message} />
      <Card>
        <DetailRow isTotal label={t("payments.amount")} value={formatRupiah(amountIdr)} />
      </Card>
      <ChangeBanner changeIdr={changeIdr} />
      <SurplusBanner surplusIdr={result.surplusIdr} />
      {handoverError && (
        <Banner
          tone="warning"
          icon="bag-handle-outline"
          title={t("payments.handover.failedTitle")}
          message={t("payments.handover.failedMessage")}
        />
      )}
      {children}
    </Sheet>
  );
}
