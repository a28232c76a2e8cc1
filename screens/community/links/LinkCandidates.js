import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import Button from "../../../components/Button.js";
import { formatMemberNumber } from "../../../domain/community/memberAccount.js";
import { canMergeAccounts } from "../../../domain/community/memberMerge.js";
import { useMemberAccount } from "../../../hooks/community/useCommunityRecords.js";
import LinkSheet from "./LinkSheet.js";

function LinkCandidate({ applicant, candidate: { memberId, reason }, onLinked }) {
  const { t } = useTranslation();
  const [isLinking, setIsLinking] = useState(false);
  const { data: member } = useMemberAccount(memberId);
  // The member may have been merged, or linked to another business, since the application.
  if (!member || !canMergeAccounts(member, applicant)) return null;

  return (
    <>
      <Banner
        icon="link-outline"
        title={member.name}
        message={t(`community.link.reasons.${reason}`, {
          number: formatMemberNumber(member.memberNumber),
        })}
        action={
          <Button
            size="small"
            variant="inverse"
            label={t("community.link.open")}
            accessibilityLabel={t("community.link.openFor", { name: member.name })}
            onPress={() => setIsLinking(true)}
          />
        }
      />
      {isLinking && (
        <LinkSheet
          applicant={applicant}
          member={member}
          onLinked={onLinked}
          onClose={() => setIsLinking(false)}
        />
      )}
    </>
  );
}

/** Offers to link `applicant` to each member whom they may be. Calls `onLinked(memberId)`. */
export default function LinkCandidates({ applicant, onLinked }) {
  return applicant.linkCandidates.map((candidate) => (
    <LinkCandidate
      key={`${applicant.id}_${candidate.memberId}`}
      applicant={applicant}
      candidate={candidate}
      onLinked={onLinked}
    />
  ));
}
