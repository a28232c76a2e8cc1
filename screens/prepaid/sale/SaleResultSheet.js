import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import DetailRow from "../../../components/DetailRow.js";
import QueryView from "../../../components/QueryView.js";
import Sheet from "../../../components/Sheet.js";
import SuccessHeader from "../../../components/SuccessHeader.js";
import { formatRupiah } from "../../../domain/money.js";
import { formatQuantity } from "../../../domain/quantity.js";
import { usePrepaidReceipt } from "../../../hooks/prepaid/usePrepaidReceipt.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import ChangeBanner from "../../payments/ChangeBanner.js";
import ReceiptActions from "../ReceiptActions.js";

function SaleDetails({ entry }) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const { amountIdr, bonusDeltaIdr, remainingDepositIdr, packageName, packageChange } = entry;

  return (
    <Card>
      <DetailRow label={t("prepaid.result.paid")} value={formatRupiah(amountIdr)} />
      {bonusDeltaIdr > 0 && (
        <DetailRow label={t("prepaid.bonus")} value={formatRupiah(bonusDeltaIdr)} />
      )}
      {packageChange?.validThrough && (
        <DetailRow
          label={t("prepaid.extend.lastDay")}
          value={formatPeriod(packageChange.validThrough, "date")}
        />
      )}
      <DetailRow
        isTotal
        valueTone="primary"
        label={packageChange ? packageName : t("prepaid.remainingDeposit")}
        value={
          packageChange
            ? formatQuantity(packageChange.remainingQty, packageChange.unit)
            : formatRupiah(remainingDepositIdr)
        }
      />
    </Card>
  );
}

/** `sale` is the result of `topUpDeposit` or `sellPackage`. */
export default function SaleResultSheet({ title, customer, sale, onClose }) {
  const { t } = useTranslation();
  const { entryId, code, changeIdr } = sale;
  const result = usePrepaidReceipt(entryId);

  return (
    <Sheet
      onClose={onClose}
      footer={
        <>
          <ReceiptActions result={result} printVariant="outline" />
          <Button label={t("common.done")} onPress={onClose} />
        </>
      }
    >
      <SuccessHeader title={title} message={`${code} · ${customer.name}`} />
      {changeIdr > 0 && <ChangeBanner changeIdr={changeIdr} />}
      <QueryView result={result} skeletonHeights={[90]}>
        {({ entry }) => <SaleDetails entry={entry} />}
      </QueryView>
    </Sheet>
  );
}
