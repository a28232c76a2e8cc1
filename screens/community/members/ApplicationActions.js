import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import Row from "../../../components/Row.js";
import SaveButton from "../../../components/SaveButton.js";
import { admitCommunityMember } from "../../../data/community/commands.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import { useErrorToast } from "../../../hooks/useErrorMessage.js";
import MemberActionSheet from "./MemberActionSheet.js";

/** With `isInRow`, the buttons are small and neither is the screen's primary action. */
export default function ApplicationActions({ account, isInRow = false }) {
  const { t } = useTranslation();
  const [isRejecting, setIsRejecting] = useState(false);
  const mutation = useCommunityMutation(admitCommunityMember, {
    successMessage: t("community.members.admitted", { name: account.name }),
    onError: useErrorToast(),
  });
  const hasLinkCandidates = account.linkCandidates.length > 0;
  const size = isInRow ? "small" : "large";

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
        variant={isInRow || hasLinkCandidates ? "tonal" : "primary"}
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
