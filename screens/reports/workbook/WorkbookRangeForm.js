import { useTranslation } from "react-i18next";
import BranchPicker from "../../../components/BranchPicker.js";
import Button from "../../../components/Button.js";
import ChipGroup from "../../../components/ChipGroup.js";
import DateTimeField from "../../../components/DateTimeField.js";
import Illustration from "../../../components/Illustration.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import Row from "../../../components/Row.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import Text from "../../../components/Text.js";
import {
  getBusinessDate,
  getEnclosingPeriod,
  getPeriodRange,
  shiftPeriod,
} from "../../../domain/businessDate.js";
import { getElapsedRange, moveRangeBound } from "../../../domain/reports/workbook/exportRange.js";
import { useIsOnline } from "../../../hooks/useIsOnline.js";
import { useSession } from "../../../hooks/useSession.js";

const PRESETS = [
  { value: "thisMonth", unit: "month", offset: 0 },
  { value: "lastMonth", unit: "month", offset: -1 },
  { value: "thisYear", unit: "year", offset: 0 },
  { value: "lastYear", unit: "year", offset: -1 },
];
const BOUNDS = ["firstDate", "lastDate"];

export default function WorkbookRangeForm({ range, today, onChange, onSubmit }) {
  const { t } = useTranslation();
  const { branches, activeBranch } = useSession();
  const { timeZone } = activeBranch;
  const isOnline = useIsOnline();
  const toInstant = (businessDate) => getPeriodRange(businessDate, timeZone).start;
  const options = PRESETS.map(({ value, unit, offset }) => ({
    value,
    label: t(`workbook.presets.${value}`),
    range: getElapsedRange(shiftPeriod(getEnclosingPeriod(today, unit), offset), today),
  }));
  const selectedOption = options.find((option) =>
    BOUNDS.every((bound) => option.range[bound] === range[bound]),
  );

  return (
    <ScreenContainer
      title={t("workbook.title")}
      footer={<Button label={t("workbook.create")} disabled={!isOnline} onPress={onSubmit} />}
    >
      <ListCard>
        <ListRow
          leading={<Illustration name="spreadsheet" />}
          title={t("workbook.introTitle")}
          subtitle={t("workbook.introHint")}
        />
      </ListCard>
      {branches.length > 1 && (
        <Row justify="space-between">
          <Text variant="label">{t("common.branch")}</Text>
          <BranchPicker allowsAll />
        </Row>
      )}
      <ChipGroup
        layout="scroll"
        label={t("workbook.period")}
        options={options}
        value={selectedOption?.value}
        onChange={(value) => onChange(options.find((option) => option.value === value).range)}
      />
      {BOUNDS.map((bound) => (
        <DateTimeField
          key={bound}
          label={t(`workbook.${bound}`)}
          maximumDate={new Date(getPeriodRange(today, timeZone).end - 1)}
          value={toInstant(range[bound])}
          onChange={(date) =>
            onChange(moveRangeBound(range, bound, getBusinessDate(date, timeZone)))
          }
        />
      ))}
      <Text variant="caption" tone="secondary">
        {t("workbook.balancesHint")}
      </Text>
    </ScreenContainer>
  );
}
