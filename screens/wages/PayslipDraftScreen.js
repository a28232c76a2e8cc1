import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import QueryView from "../../components/QueryView.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import { getPayslipDraft, payPayslip } from "../../data/wages/commands.js";
import { OWNER_ROLES } from "../../domain/roles.js";
import { isEmptyPayslip } from "../../domain/wages/payslipDraft.js";
import { useRecoverableMutation } from "../../hooks/saves/useRecoverableMutation.js";
import { useOperationResult } from "../../hooks/useOperationResult.js";
import { useHasRole } from "../../hooks/useSession.js";
import DraftNotices from "./DraftNotices.js";
import EditableTotals from "./EditableTotals.js";
import PayslipHero from "./PayslipHero.js";
import PayslipLines from "./PayslipLines.js";
import PayslipPaymentSheet from "./PayslipPaymentSheet.js";
import PayslipRangeSheet from "./PayslipRangeSheet.js";
import PayslipTotals from "./PayslipTotals.js";
import SharePayslipButton from "./SharePayslipButton.js";

/** The unpaid wages of `route.params.staffId` in `month`. Staff see their own, without the actions. */
export default function PayslipDraftScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { staffId, month } = route.params;
  const isOwner = useHasRole(OWNER_ROLES);
  const [range, setRange] = useState(null);
  const [isChangingRange, setIsChangingRange] = useState(false);
  const [isPaying, setIsPaying] = useState(false);
  const result = useOperationResult(getPayslipDraft, { staffId, month, range });
  const draft = result.data?.draft;
  const payment = useRecoverableMutation(payPayslip, {
    describeInput: (_, { staffName, netIdr }) => ({ subject: staffName, amountIdr: netIdr }),
    successMessage: t("wages.payment.saved"),
    onSuccess: ({ payslipId }) => navigation.replace("PayslipDetail", { payslipId }),
    onError: (error) => error.code === "wages/amount-changed" && result.retry(),
  });

  function closePayment() {
    if (payment.error) result.retry();
    payment.reset();
    setIsPaying(false);
  }

  function renderDraft() {
    return (
      <>
        <PayslipHero
          payslip={draft}
          onChangeRange={isOwner ? () => setIsChangingRange(true) : undefined}
        />
        {isOwner && <DraftNotices draft={draft} />}
        <PayslipLines payslip={draft} />
        {isOwner ? (
          <EditableTotals draft={draft} onChanged={result.retry} />
        ) : (
          <PayslipTotals payslip={draft} />
        )}
        {draft.laterAdvancesIdr > 0 && (
          <Banner message={t("wages.draft.laterAdvances", { amountIdr: draft.laterAdvancesIdr })} />
        )}
      </>
    );
  }

  return (
    <ScreenContainer
      title={t("wages.payslip.title")}
      headerActions={draft && <SharePayslipButton payslip={draft} />}
      footer={
        isOwner &&
        draft && (
          <Button
            label={t("wages.payment.open")}
            disabled={payment.isDisabled || isEmptyPayslip(draft)}
            onPress={() => setIsPaying(true)}
          />
        )
      }
    >
      <QueryView
        result={{ ...result, data: draft }}
        skeletonHeights={[140, 250, 130]}
        emptyState={
          <EmptyState
            illustration="calendar"
            title={t("wages.draft.settledTitle")}
            hint={t("wages.draft.settledHint")}
          />
        }
      >
        {renderDraft}
      </QueryView>
      {draft && isChangingRange && (
        <PayslipRangeSheet
          staffId={staffId}
          month={month}
          range={draft}
          onChange={setRange}
          onClose={() => setIsChangingRange(false)}
        />
      )}
      {draft && isPaying && (
        <PayslipPaymentSheet draft={draft} mutation={payment} onClose={closePayment} />
      )}
    </ScreenContainer>
  );
}
