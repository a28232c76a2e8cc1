import { useTranslation } from "react-i18next";
import Column from "../../components/Column.js";
import Icon from "../../components/Icon.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { useFormatters } from "../../hooks/useFormatters.js";

export default function ShiftCorrectionNote({ correction, timeZone }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters(timeZone);
  const { kind, staffName, reason, previousTimes } = correction;

  return (
    <Row accessible align="flex-start">
      <Icon name="create-outline" size={16} tone="secondary" />
      <Column fill>
        <Text variant="caption" tone="secondary">
          {t(`attendance.corrections.${kind}`, { name: staffName, reason })}
        </Text>
        {kind === "edited" && (
          <Text variant="caption" tone="secondary">
            {t("attendance.previousTimes", {
              start: formatDate(previousTimes.at, "dayMonthTime"),
              end: previousTimes.clockOutAt
                ? formatDate(previousTimes.clockOutAt, "time")
                : t("attendance.noClockOut"),
            })}
          </Text>
        )}
      </Column>
    </Row>
  );
}
