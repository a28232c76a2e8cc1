import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import DateTimeField from "../../../components/DateTimeField.js";
import FormField from "../../../components/FormField.js";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import SwitchField from "../../../components/SwitchField.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useNow } from "../../../hooks/useNow.js";

/** A form input whose `value` is an ISO 8601 instant. */
function StartField({ value, onChange }) {
  const { t } = useTranslation();
  const { timeZone } = useCommunity().community;
  const now = useNow();
  const fieldProps = {
    timeZone,
    value: new Date(value),
    onChange: (date) => onChange(date.toISOString()),
  };

  return (
    <>
      <DateTimeField {...fieldProps} label={t("community.receipt.date")} minimumDate={now} />
      <DateTimeField
        {...fieldProps}
        mode="time"
        label={t("community.meetings.time", { timeZone })}
      />
    </>
  );
}

/** The `isMeeting`, `startsAt` and `location` fields of `form`. */
export default function MeetingFields({ form }) {
  const { t } = useTranslation();
  const isMeeting = useWatch({ control: form.control, name: "isMeeting" });

  return (
    <>
      <ListCard>
        <FormField
          form={form}
          name="isMeeting"
          as={SwitchField}
          leading={<IconTile icon="calendar-outline" tone="violet" />}
          label={t("community.meetings.toggle")}
          hint={t("community.meetings.toggleHint")}
        />
      </ListCard>
      {isMeeting && (
        <>
          <FormField form={form} name="startsAt" as={StartField} />
          <FormField
            form={form}
            name="location"
            icon="location-outline"
            label={t("community.meetings.location")}
          />
        </>
      )}
    </>
  );
}
