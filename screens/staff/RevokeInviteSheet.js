import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../components/ConfirmSheet.js";
import { revokeInvite } from "../../data/staff/staff.js";
import { useMutation } from "../../hooks/useMutation.js";

export default function RevokeInviteSheet({ code, onRevoked, onClose }) {
  const { t } = useTranslation();
  const mutation = useMutation(revokeInvite, {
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
      mutation={mutation}
      onConfirm={() => mutation.run(code)}
      onClose={onClose}
    />
  );
}
