export { deleteCourse } from "./deleteCourse.js";
export { enrollStaff } from "./enrollStaff.js";
export { getCourseRoster } from "./getCourseRoster.js";
export { recordCourseResult } from "./recordCourseResult.js";
export { saveCourse } from "./saveCourse.js";
export { withdrawStaff } from "./withdrawStaff.js";
