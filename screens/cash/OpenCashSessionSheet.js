import { useState } from "react";
import { useTranslation } from "react-i18next";
import AmountInput from "../../components/AmountInput.js";
import Banner from "../../components/Banner.js";
import FormField from "../../components/FormField.js";
import FormSheet from "../../components/FormSheet.js";
import QueryView from "../../components/QueryView.js";
import { useSession } from "../../hooks/useSession.js";
import BranchSelectField from "../staff/BranchSelectField.js";
import RemainderField from "./RemainderField.js";
import SeparateCashNotice from "./SeparateCashNotice.js";
import { useOpeningForm } from "./useOpeningForm.js";
import VarianceBanner from "./VarianceBanner.js";

const OPENING_PRESETS = [0, 50000, 100000, 200000].map((amountIdr) => ({ amountIdr }));

export default function OpenCashSessionSheet({
  title,
  branchId: initialBranchId,
  canSelectBranch = false,
  onOpened,
  onClose,
}) {
  const { t } = useTranslation();
  const { getBranch } = useSession();
  const [branchId, setBranchId] = useState(initialBranchId);
  const { remainders, remainder, selectRemainder, differenceIdr, formProps } = useOpeningForm(
    branchId,
    onOpened,
  );

  return (
    <FormSheet title={title} onClose={onClose} {...formProps}>
      {canSelectBranch ? (
        <BranchSelectField value={branchId} onChange={setBranchId} />
      ) : (
        <Banner
          icon="storefront-outline"
          title={getBranch(branchId).name}
          message={t("cashSession.openHint")}
        />
      )}
      <SeparateCashNotice branchId={branchId} />
      <QueryView result={remainders} skeletonHeights={[140]}>
        {(data) => (
          <>
            <FormField
              form={formProps.form}
              name="openingIdr"
              as={AmountInput}
              label={t("cashSession.openingCash")}
              hint={remainder && t("cashRemainders.countHint")}
              presets={remainder ? [] : OPENING_PRESETS}
            />
            {differenceIdr !== 0 && <VarianceBanner varianceIdr={differenceIdr} />}
            {data.length > 0 && (
              <RemainderField
                remainders={data}
                value={remainder?.id ?? null}
                onChange={selectRemainder}
              />
            )}
          </>
        )}
      </QueryView>
    </FormSheet>
  );
}
