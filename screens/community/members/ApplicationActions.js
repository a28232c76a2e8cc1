import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import Row from "../../../components/Row.js";
import SaveButton from "../../../components/SaveButton.js";
import { admitCommunityMember } from "../../../data/community/commands.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import { useErrorToast } from "../../../hooks/useErrorMessage.js";
import MemberActionSheet from "./MemberActionSheet.js";

export default function ApplicationActions({ account, size }) {
  const { t } = useTranslation();
  const [isRejecting, setIsRejecting] = useState(false);
  const mutation = useCommunityMutation(admitCommunityMember, {
    successMessage: t("community.members.admitted", { name: account.name }),
    onError: useErrorToast(),
  });
  const hasLinkCandidates = account.linkCandidates.length > 0;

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
        variant={hasLinkCandidates ? "tonal" : "primary"}
        label={hasLinkCandidates ? t("community.link.admitAsNew") : t("community.members.approve")}
        onPress={() => mutation.run({ memberId: account.id })}
      />
      {isRejecting && (
        <MemberActionSheet
          action="rejection"
          account={account}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Row>
  );
}
