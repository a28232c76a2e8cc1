import { useTranslation } from "react-i18next";
import Column from "../../components/Column.js";
import HeroCard from "../../components/HeroCard.js";
import IllustrationTile from "../../components/IllustrationTile.js";
import ProgressBar from "../../components/ProgressBar.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { spacing } from "../../theme/index.js";
import SeatBadge from "./SeatBadge.js";

export default function CourseHero({ course }) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const { enrolledCount, seats } = course;
  const occupancy = t("courses.occupancy", { enrolledCount, seats });

  return (
    <HeroCard>
      <Row gap={spacing.md}>
        <Column fill gap={2}>
          <Text variant="caption" tone="inverse">
            {`${course.organizerName} · ${formatPeriod(course.date, "date")}`}
          </Text>
          <Text role="heading" variant="title" tone="inverse">
            {course.title}
          </Text>
        </Column>
        <IllustrationTile name="certificate" />
      </Row>
      <ProgressBar tone="inverse" value={enrolledCount} max={seats} label={occupancy} />
      <Row wrap justify="space-between">
        <Text variant="caption" tone="inverse">
          {occupancy}
        </Text>
        <SeatBadge course={course} />
      </Row>
    </HeroCard>
  );
}
