import moment from "moment";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Sheet from "../../components/Sheet.js";
import TextField from "../../components/TextField.js";
import { toZonedMoment, UTC_OFFSET_MINUTES } from "../../domain/businessDate.js";

const TEXT_FORMAT = "YYYY-MM-DD HH:mm";

/** Replaces the system picker with a text field, labelled with its format. */
export default function FakeDateTimePicker({ title, value, timeZone, onConfirm, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState(toZonedMoment(value, timeZone).format(TEXT_FORMAT));
  const parsed = moment.utc(text, TEXT_FORMAT, true).utcOffset(UTC_OFFSET_MINUTES[timeZone], true);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t("common.select")}
          disabled={!parsed.isValid()}
          onPress={() => onConfirm(parsed.toDate())}
        />
      }
    >
      <TextField label={TEXT_FORMAT} value={text} onChange={setText} />
    </Sheet>
  );
}
