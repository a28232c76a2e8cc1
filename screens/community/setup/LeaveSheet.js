import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import { leaveCommunity } from "../../../data/community/commands.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useMutation } from "../../../hooks/useMutation.js";

export default function LeaveSheet({ onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: communityId, name } = useCommunity().community;
  const mutation = useMutation(leaveCommunity, {
    successMessage: t("community.leave.done", { name }),
    onSuccess() {
      onClose();
      navigation.goBack();
    },
  });

  return (
    <ConfirmSheet
      isDestructive
      title={t("community.leave.title", { name })}
      message={t("community.leave.message")}
      confirmLabel={t("community.leave.confirm")}
      mutation={mutation}
      onConfirm={() => mutation.run({ communityId })}
      onClose={onClose}
    />
  );
}
