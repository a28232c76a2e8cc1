import { useState } from "react";
import { useTranslation } from "react-i18next";
import Avatar from "../../../components/Avatar.js";
import EmptySection from "../../../components/EmptySection.js";
import GroupedList from "../../../components/GroupedList.js";
import ListRow from "../../../components/ListRow.js";
import SectionHeader from "../../../components/SectionHeader.js";
import SegmentedControl from "../../../components/SegmentedControl.js";
import { acceptsResponses } from "../../../domain/community/announcement.js";
import { useMeetingResponses } from "../../../hooks/community/useAnnouncements.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useNow } from "../../../hooks/useNow.js";
import MemberPickerSheet from "../members/MemberPickerSheet.js";
import MemberResponseSheet from "./MemberResponseSheet.js";

export default function MeetingResponseList({ announcement, header }) {
  const { t } = useTranslation();
  const { isAdmin } = useCommunity();
  const now = useNow();
  const [isAttending, setIsAttending] = useState(true);
  const [isPicking, setIsPicking] = useState(false);
  const [respondent, setRespondent] = useState(null);
  const responses = useMeetingResponses(announcement.id, isAttending);
  const canRespondForMembers = isAdmin && acceptsResponses(announcement, now);
  const options = [
    { value: true, label: t("community.meetings.attending"), count: announcement.attendingCount },
    { value: false, label: t("community.meetings.declined"), count: announcement.declinedCount },
  ];

  function selectRespondent({ id: memberId, name: memberName }) {
    setIsPicking(false);
    setRespondent({ memberId, memberName });
  }

  function renderResponse({ memberId, memberName, staffName }) {
    return (
      <ListRow
        leading={<Avatar name={memberName} />}
        title={memberName}
        subtitle={t("community.meetings.respondedBy", { name: staffName })}
        onPress={canRespondForMembers ? () => setRespondent({ memberId, memberName }) : undefined}
      />
    );
  }

  return (
    <>
      <GroupedList
        result={responses}
        header={
          <>
            {header}
            <SectionHeader
              title={t("community.meetings.responses")}
              action={
                canRespondForMembers && {
                  label: t("community.meetings.addResponse"),
                  onPress: () => setIsPicking(true),
                }
              }
            />
            <SegmentedControl options={options} value={isAttending} onChange={setIsAttending} />
          </>
        }
        emptyState={
          <EmptySection
            illustration="people"
            title={t("community.meetings.emptyTitle")}
            hint={t("community.meetings.emptyHint")}
          />
        }
        renderRow={renderResponse}
      />
      {isPicking && (
        <MemberPickerSheet
          title={t("community.meetings.pickRespondent")}
          onSelect={selectRespondent}
          onClose={() => setIsPicking(false)}
        />
      )}
      {respondent && (
        <MemberResponseSheet
          announcementId={announcement.id}
          {...respondent}
          onClose={() => setRespondent(null)}
        />
      )}
    </>
  );
}
