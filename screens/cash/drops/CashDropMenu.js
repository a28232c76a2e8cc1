import { useState } from "react";
import { useTranslation } from "react-i18next";
import MenuButton from "../../../components/MenuButton.js";
import ReasonSheet from "../../../components/ReasonSheet.js";
import { voidCashDrop } from "../../../data/cash/commands.js";
import { isDropVoidable } from "../../../domain/cash/cashDrop.js";
import { useCashSession } from "../../../hooks/cash/useCashSessions.js";
import { useMutation } from "../../../hooks/useMutation.js";
import { useSession } from "../../../hooks/useSession.js";

export default function CashDropMenu({ cashDrop }) {
  const { t } = useTranslation();
  const { staff } = useSession();
  const { id: dropId, sessionId, amountIdr, receivedIdr } = cashDrop;
  const { data: cashSession } = useCashSession(sessionId);
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useMutation(voidCashDrop, { successMessage: t("cashDrops.voidedToast") });
  if (!cashSession || !isDropVoidable(cashDrop, cashSession, staff)) return null;

  const voidAction = {
    label: t("cashDrops.void"),
    icon: "close-circle-outline",
    tone: "danger",
    onPress: () => setIsConfirming(true),
  };

  return (
    <>
      <MenuButton label={t("orders.detail.more")} actions={[voidAction]} />
      {isConfirming && (
        <ReasonSheet
          title={t("cashDrops.voidTitle")}
          message={t(`cashDrops.voidMessages.${cashSession.status}`, { amountIdr })}
          confirmLabel={t("cashDrops.void")}
          mutation={mutation}
          onConfirm={(reason) => mutation.run({ dropId, expectedReceivedIdr: receivedIdr, reason })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
