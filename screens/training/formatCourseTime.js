import { formatDate } from "../../domain/dateFormat.js";

/** Always names the time zone, because a course's participants come from several. */
export function formatCourseTime({ startsAt, timeZone }, language) {
  return `${formatDate(startsAt, "time", { timeZone, language })} ${timeZone}`;
}
