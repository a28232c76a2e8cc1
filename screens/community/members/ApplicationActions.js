import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import Row from "../../../components/Row.js";
import SaveButton from "../../../components/SaveButton.js";
import { admitCommunityMember } from "../../../data/community/commands.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import { useErrorToast } from "../../../hooks/useErrorMessage.js";
import RemoveMemberSheet from "./RemoveMemberSheet.js";

export default function ApplicationActions({ account, size }) {
  const { t } = useTranslation();
  const [isRejecting, setIsRejecting] = useState(false);
  const mutation = useCommunityMutation(admitCommunityMember, {
    successMessage: t("community.members.admitted", { name: account.name }),
    onError: useErrorToast(),
  });

  return (
    <Row>
      <Button
        fill
        size={size}
        variant="outline"
        label={t("community.members.reject")}
        onPress={() => setIsRejecting(true)}
      />
      <SaveButton
        fill
        size={size}
        mutation={mutation}
        label={t("community.members.approve")}
        onPress={() => mutation.run({ memberId: account.id })}
      />
      {isRejecting && <RemoveMemberSheet account={account} onClose={() => setIsRejecting(false)} />}
    </Row>
  );
}
