import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../components/Card.js";
import Column from "../../components/Column.js";
import Divider from "../../components/Divider.js";
import Icon from "../../components/Icon.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { spacing } from "../../theme/index.js";
import DateTile from "./DateTile.js";
import { formatCourseFee } from "./formatCourseFee.js";
import { formatCourseTime } from "./formatCourseTime.js";
import SeatBadge from "./SeatBadge.js";

/** Opens the route `routeName` with the course's id. */
export default function CourseCard({ course, routeName }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate(routeName, { courseId: course.id })}>
      <Row gap={spacing.md}>
        <DateTile date={course.date} />
        <Column fill gap={2}>
          <Text variant="section">{course.title}</Text>
          <Text variant="caption" tone="secondary">
            {`${formatCourseTime(course, i18n.language)} · ${course.organizerName}`}
          </Text>
          <Text variant="label" tone="primary">
            {formatCourseFee(t, course)}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Row gap={6}>
        <Icon name="location-outline" size={16} tone="secondary" />
        <Text variant="caption" tone="secondary" numberOfLines={2} style={styles.location}>
          {course.location}
        </Text>
        <SeatBadge course={course} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  location: { flex: 1 },
});
