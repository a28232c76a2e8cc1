import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "../../components/ConfirmSheet.js";
import IconButton from "../../components/IconButton.js";
import { deleteReward } from "../../data/loyalty/rewards.js";
import { useMutation } from "../../hooks/useMutation.js";

export default function DeleteRewardButton({ reward: { id, name }, onDeleted }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useMutation(deleteReward, {
    successMessage: t("rewards.deleted"),
    onSuccess: onDeleted,
  });

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t("common.delete")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t("rewards.deleteTitle", { name })}
          message={t("rewards.deleteMessage")}
          confirmLabel={t("rewards.delete")}
          mutation={mutation}
          onConfirm={() => mutation.run({ rewardId: id })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
