import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import { transferManagerRole } from "../../../data/community/commands.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";

export default function HandoverSheet({ account: { id: memberId, name }, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useCommunityMutation(transferManagerRole, {
    successMessage: t("community.handover.done", { name }),
    onSuccess() {
      onClose();
      navigation.popToTop();
    },
  });

  return (
    <ConfirmSheet
      isDestructive
      title={t("community.handover.title", { name })}
      message={t("community.handover.message")}
      confirmLabel={t("community.handover.confirm")}
      mutation={mutation}
      onConfirm={() => mutation.run({ memberId })}
      onClose={onClose}
    />
  );
}
