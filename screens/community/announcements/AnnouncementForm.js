import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import FormField from "../../../components/FormField.js";
import FormScreen from "../../../components/FormScreen.js";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import SwitchField from "../../../components/SwitchField.js";
import { saveAnnouncement } from "../../../data/community/commands.js";
import { toZonedMoment } from "../../../domain/businessDate.js";
import { announcementSchema } from "../../../domain/community/schemas.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";
import { useDocumentId } from "../../../hooks/useDocumentId.js";
import { useSchemaForm } from "../../../hooks/useSchemaForm.js";
import { getServerTime } from "../../../utils/serverTime.js";
import MeetingFields from "./MeetingFields.js";

const DEFAULT_LEAD_DAYS = 7;
const DEFAULT_HOUR = 10;
const BLANK_ANNOUNCEMENT = { title: "", text: "", isPinned: false, meeting: null };

function getDefaultStart(timeZone) {
  return toZonedMoment(getServerTime(), timeZone)
    .add(DEFAULT_LEAD_DAYS, "days")
    .startOf("day")
    .hour(DEFAULT_HOUR);
}

function toFormValues({ title, text, isPinned, meeting }, timeZone) {
  const { startsAt, location } = meeting ?? { startsAt: getDefaultStart(timeZone), location: "" };
  return {
    title,
    text,
    isPinned,
    isMeeting: meeting !== null,
    startsAt: startsAt.toISOString(),
    location,
  };
}

/** Edits `announcement`, or publishes a new one without it. */
export default function AnnouncementForm({ title, announcement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useCommunity().community;
  const newAnnouncementId = useDocumentId();
  const announcementId = announcement?.id ?? newAnnouncementId;
  const form = useSchemaForm(
    announcementSchema,
    toFormValues(announcement ?? BLANK_ANNOUNCEMENT, timeZone),
  );
  const mutation = useCommunityMutation(saveAnnouncement, {
    successMessage: announcement
      ? t("community.announcements.saved")
      : t("community.announcements.published"),
    onSuccess() {
      if (!navigation.isFocused()) return;
      if (announcement) navigation.goBack();
      else navigation.replace("CommunityAnnouncement", { announcementId });
    },
  });

  return (
    <FormScreen
      title={title}
      form={form}
      mutation={mutation}
      submitLabel={
        announcement ? t("community.announcements.save") : t("community.announcements.publish")
      }
      onSubmit={(values) => mutation.run({ ...values, announcementId })}
    >
      <FormField
        form={form}
        name="title"
        label={t("community.announcements.name")}
        placeholder={t("community.announcements.namePlaceholder")}
      />
      <FormField multiline form={form} name="text" label={t("community.announcements.text")} />
      <MeetingFields form={form} />
      <ListCard>
        <FormField
          form={form}
          name="isPinned"
          as={SwitchField}
          leading={<IconTile icon="pin-outline" tone="warning" />}
          label={t("community.announcements.pin")}
          hint={t("community.announcements.pinHint")}
        />
      </ListCard>
    </FormScreen>
  );
}
