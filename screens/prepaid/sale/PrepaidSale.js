import { useState } from "react";
import { useTranslation } from "react-i18next";
import ErrorText from "../../../components/ErrorText.js";
import { sellPackage, topUpDeposit } from "../../../data/prepaid/commands.js";
import { useOwnCashSession } from "../../../hooks/cash/useCashSessions.js";
import { usePrepaidMutation } from "../../../hooks/prepaid/usePrepaidMutation.js";
import { useErrorToast } from "../../../hooks/useErrorMessage.js";
import { useSession } from "../../../hooks/useSession.js";
import PaymentSheet from "../../payments/PaymentSheet.js";
import PackagePickerSheet from "./PackagePickerSheet.js";
import SaleResultSheet from "./SaleResultSheet.js";
import TopUpSheet from "./TopUpSheet.js";

const STALE_PACKAGE_CODES = ["prepaid/package-changed", "prepaid/package-unavailable"];

/** The steps of a sale: the choice, the payment and the receipt. `kind` is "topUp" or "package". */
export default function PrepaidSale({ kind, customer, onClose }) {
  const { t } = useTranslation();
  const { selectedBranchId, activeBranch } = useSession();
  const showErrorToast = useErrorToast();
  const cashSession = useOwnCashSession().data;
  const branchId = selectedBranchId ?? cashSession?.branchId ?? activeBranch.id;
  // A catalog package, or a top-up of any amount in the same shape, without an `id`.
  const [item, setItem] = useState(null);
  const [sale, setSale] = useState(null);
  const mutation = usePrepaidMutation(item?.id ? sellPackage : topUpDeposit, customer, {
    getAmount: () => item.priceIdr,
    onSuccess: (result) => setSale(result),
    onError(error) {
      if (!STALE_PACKAGE_CODES.includes(error.code)) return;
      showErrorToast(error);
      setItem(null);
    },
  });
  const textKey = item?.kind === "deposit" ? "topUp" : "sell";

  function chooseItem(newItem) {
    mutation.reset();
    setItem(newItem);
  }

  function submitSale({ sessionId, tenders }) {
    const terms = item.id
      ? { packageId: item.id, expectedRevision: item.revision }
      : { amountIdr: item.priceIdr };
    mutation.run({ ...terms, customerId: customer.id, branchId, sessionId, tenders });
  }

  function renderShortfall(amountIdr) {
    const error = { code: "prepaid/not-paid-in-full", details: item };
    return amountIdr > 0 && amountIdr < item.priceIdr && <ErrorText error={error} />;
  }

  if (sale) {
    const title = t(`prepaid.${textKey}.done`);
    return <SaleResultSheet title={title} customer={customer} sale={sale} onClose={onClose} />;
  }
  if (!item) {
    const ChoiceSheet = kind === "topUp" ? TopUpSheet : PackagePickerSheet;
    return <ChoiceSheet customer={customer} onChoose={chooseItem} onClose={onClose} />;
  }
  return (
    <PaymentSheet
      title={item.name}
      balanceIdr={item.priceIdr}
      branchId={branchId}
      mutation={mutation}
      submitLabel={t(`prepaid.${textKey}.confirm`)}
      renderPreview={renderShortfall}
      onSubmit={submitSale}
      onClose={mutation.pendingSave ? onClose : () => setItem(null)}
    />
  );
}
