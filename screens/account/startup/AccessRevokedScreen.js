import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import EmptyState from "../../../components/EmptyState.js";
import NoticePage from "../../../components/NoticePage.js";
import { leaveBusiness } from "../../../data/staff/staff.js";
import { useMutation } from "../../../hooks/useMutation.js";
import AccountLinks from "../AccountLinks.js";

export default function AccessRevokedScreen() {
  const { t } = useTranslation();
  const [isLeaving, setIsLeaving] = useState(false);
  const mutation = useMutation(leaveBusiness);

  return (
    <>
      <NoticePage>
        <EmptyState
          icon="lock-closed-outline"
          tone="warning"
          title={t("states.accessRevokedTitle")}
          hint={t("states.accessRevokedHint")}
          action={{
            label: t("account.switchBusiness"),
            icon: "storefront-outline",
            variant: "outline",
            onPress: () => setIsLeaving(true),
          }}
        />
        <AccountLinks />
      </NoticePage>
      {isLeaving && (
        <ConfirmSheet
          isDestructive
          title={t("account.leaveTitle")}
          message={t("account.leaveMessage")}
          confirmLabel={t("account.leave")}
          mutation={mutation}
          onConfirm={mutation.run}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </>
  );
}
