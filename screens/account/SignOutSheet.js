import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import ConfirmSheet from "../../components/ConfirmSheet.js";
import { useSignOut } from "../../hooks/account/useSignOut.js";
import { useOwnCashSession } from "../../hooks/cash/useCashSessions.js";

export default function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const cashSession = useOwnCashSession().data;
  const signOut = useSignOut();

  return (
    <ConfirmSheet
      title={t("account.signOutTitle")}
      message={t("account.signOutMessage")}
      confirmLabel={t("common.signOut")}
      onConfirm={signOut}
      onClose={onClose}
    >
      {cashSession && (
        <Banner
          tone="warning"
          icon="calculator-outline"
          title={t("account.openSessionTitle")}
          message={t("account.openSessionHint")}
        />
      )}
    </ConfirmSheet>
  );
}
