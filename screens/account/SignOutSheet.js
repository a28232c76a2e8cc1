import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import ConfirmSheet from "../../components/ConfirmSheet.js";
import { signOutUser } from "../../data/account/auth.js";
import { useOwnCashSession } from "../../hooks/cash/useCashSessions.js";
import { useErrorToast } from "../../hooks/useErrorMessage.js";
import { useMutation } from "../../hooks/useMutation.js";

export default function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const cashSession = useOwnCashSession().data;
  // Not passed as the sheet's `mutation`, which would disable it offline.
  const signOutUserMutation = useMutation(signOutUser, { onError: useErrorToast() });

  return (
    <ConfirmSheet
      title={t("account.signOutTitle")}
      message={t("account.signOutMessage")}
      confirmLabel={t("common.signOut")}
      onConfirm={signOutUserMutation.run}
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
