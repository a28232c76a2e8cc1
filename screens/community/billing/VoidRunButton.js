import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import IconButton from "../../../components/IconButton.js";
import ReasonSheet from "../../../components/ReasonSheet.js";
import { voidBillingRun } from "../../../data/community/commands.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";

export default function VoidRunButton({ run }) {
  const { t } = useTranslation();
  const { formatBillTitle } = useCommunityFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const mutation = useCommunityMutation(voidBillingRun, {
    successMessage: t("community.voidRun.done"),
    onSuccess: () => setIsOpen(false),
  });
  const label = t("community.voidRun.confirm");

  return (
    <>
      {run.billCount > 0 && (
        <IconButton icon="trash-outline" label={label} onPress={() => setIsOpen(true)} />
      )}
      {isOpen && (
        <ReasonSheet
          title={t("community.voidRun.title")}
          message={t(`community.voidRun.messages.${run.kind}`, { title: formatBillTitle(run) })}
          confirmLabel={label}
          mutation={mutation}
          onConfirm={(reason) => mutation.run({ runId: run.id, reason })}
          onClose={() => setIsOpen(false)}
        >
          {run.collectedIdr > 0 && (
            <Banner
              tone="warning"
              message={t("community.voidBill.surplus", { amountIdr: run.collectedIdr })}
            />
          )}
        </ReasonSheet>
      )}
    </>
  );
}
