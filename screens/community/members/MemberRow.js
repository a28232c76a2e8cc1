import { useTranslation } from "react-i18next";
import Avatar from "../../../components/Avatar.js";
import ListRow from "../../../components/ListRow.js";
import { formatMemberNumber, wasAdmitted } from "../../../domain/community/memberAccount.js";
import { joinDetails } from "../shared/joinDetails.js";

/** A ListRow for a directory entry or a member account. */
export default function MemberRow({ member, ...rowProps }) {
  const { t } = useTranslation();
  const details = [
    wasAdmitted(member) &&
      t("community.members.number", { number: formatMemberNumber(member.memberNumber) }),
    member.ownerName,
    member.businessId === null && t("community.members.withoutApp"),
  ];

  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={joinDetails(details)}
      {...rowProps}
    />
  );
}
