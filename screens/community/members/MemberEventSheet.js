import { useTranslation } from "react-i18next";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import Sheet from "../../../components/Sheet.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { joinDetails } from "../shared/joinDetails.js";

/** Lists who changed the membership, newest first. */
export default function MemberEventSheet({ account, onClose }) {
  const { t } = useTranslation();
  const { formatDate } = useCommunityFormatters();

  return (
    <Sheet title={t("community.memberEvents.title")} onClose={onClose}>
      <ListCard>
        {[...account.events].reverse().map(({ kind, subjectName, staffName, at }, index) => (
          <ListRow
            key={index}
            title={t(`community.memberEvents.kinds.${kind}`, { name: subjectName })}
            subtitle={joinDetails([formatDate(at, "dateTime"), staffName])}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
