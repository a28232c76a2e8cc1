import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../components/ConfirmSheet.js";
import { useRevokeInvite } from "../../hooks/useStaff.js";

export default function RevokeInviteSheet({ code, onRevoked, onClose }) {
  const { t } = useTranslation();
  const revokeInvite = useRevokeInvite({
    successMessage: t("staff.inviteRevoked"),
    onSuccess() {
      onClose();
      onRevoked();
    },
  });

  return (
    <ConfirmSheet
      isDestructive
      title={t("staff.revokeTitle")}
      message={t("staff.revokeMessage", { code })}
      confirmLabel={t("staff.revokeConfirm")}
      mutation={revokeInvite}
      onConfirm={() => revokeInvite.run(code)}
      onClose={onClose}
    />
  );
}
