import { useTranslation } from "react-i18next";
import Avatar from "../../../components/Avatar.js";
import Banner from "../../../components/Banner.js";
import ConfirmSheet from "../../../components/ConfirmSheet.js";
import Field from "../../../components/Field.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import { mergeCommunityMembers } from "../../../data/community/commands.js";
import { formatMemberNumber } from "../../../domain/community/memberAccount.js";
import { formatPhoneNumber } from "../../../domain/phoneNumber.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import { joinDetails } from "../shared/joinDetails.js";

function ContactField({ label, account: { name, ownerName, phone } }) {
  const { t } = useTranslation();
  const phoneText = phone ? formatPhoneNumber(phone) : t("community.members.noPhone");

  return (
    <Field label={label}>
      <ListCard>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={joinDetails([ownerName, phoneText])}
        />
      </ListCard>
    </Field>
  );
}

export default function LinkSheet({ applicant, member, onLinked, onClose }) {
  const { t } = useTranslation();
  const mutation = useCommunityMutation(mergeCommunityMembers, {
    successMessage: t("community.link.done", { name: member.name }),
    onSuccess() {
      onClose();
      onLinked?.(member.id);
    },
  });

  return (
    <ConfirmSheet
      title={t("community.link.title")}
      message={t("community.link.message", { name: member.name })}
      confirmLabel={t("community.link.confirm")}
      mutation={mutation}
      onConfirm={() => mutation.run({ memberId: member.id, sourceMemberId: applicant.id })}
      onClose={onClose}
    >
      <ContactField label={t("community.link.applicant")} account={applicant} />
      <ContactField
        label={t("community.link.member", { number: formatMemberNumber(member.memberNumber) })}
        account={member}
      />
      {member.status !== "active" && (
        <Banner tone="warning" message={t("community.link.reinstatementNotice")} />
      )}
    </ConfirmSheet>
  );
}
