import { useTranslation } from "react-i18next";
import Card from "../../../components/Card.js";
import Column from "../../../components/Column.js";
import IconTile from "../../../components/IconTile.js";
import ListRow from "../../../components/ListRow.js";
import Row from "../../../components/Row.js";
import StatusBadge from "../../../components/StatusBadge.js";
import Text from "../../../components/Text.js";
import { useCommunityFormatters } from "../../../hooks/community/useCommunityFormatters.js";
import { joinDetails } from "../shared/joinDetails.js";

export default function AnnouncementCard({ announcement }) {
  const { t } = useTranslation();
  const { formatDate, timeZone } = useCommunityFormatters();
  const { title, text, meeting, isPinned, staffName, editedByName, createdAt } = announcement;

  return (
    <Card>
      {isPinned && (
        <Row>
          <StatusBadge icon="pin" tone="warning" label={t("community.announcements.pinned")} />
        </Row>
      )}
      <Column>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="caption" tone="secondary">
          {joinDetails([
            staffName,
            formatDate(createdAt, "dateTime"),
            editedByName && t("community.announcements.editedBy", { name: editedByName }),
          ])}
        </Text>
      </Column>
      {meeting && (
        <Column>
          <ListRow
            leading={<IconTile icon="calendar-outline" tone="violet" />}
            title={`${formatDate(meeting.startsAt, "weekdayDate")} ${formatDate(meeting.startsAt, "year")}`}
            subtitle={`${formatDate(meeting.startsAt, "time")} ${timeZone}`}
          />
          <ListRow
            leading={<IconTile icon="location-outline" tone="aqua" />}
            title={t("community.meetings.location")}
            subtitle={meeting.location}
          />
        </Column>
      )}
      <Text selectable>{text}</Text>
    </Card>
  );
}
