import { saveCourse } from "../../data/training/courses.js";
import { createTestBusiness } from "./business.js";
import { createId } from "./clients.js";
import { seedDocuments } from "./database.js";

export const IRONING_COURSE = {
  title: "Teknik setrika uap",
  description: "",
  instructorName: "Ratna Kusuma",
  location: "Bandung",
  startsAt: new Date("2099-03-14T02:00:00Z"),
  timeZone: "WIB",
  seats: 10,
  seatsPerBusiness: null,
  feeIdr: 150000,
  contactPhone: "0812 0000 0904",
};

/** Returns the client of a business owner who holds the organizer role. */
export async function createOrganizer() {
  const { owner } = await createTestBusiness();
  await seedDocuments({ [`organizers/${owner.userId}`]: { name: "Akademi Binatu" } });
  return owner;
}

/** Publishes IRONING_COURSE with `overrides`, and returns its id. */
export async function publishCourse(organizer, overrides) {
  const input = { ...IRONING_COURSE, courseId: createId(), ...overrides };
  await saveCourse(organizer, input);
  return input.courseId;
}

export function moveCourseToPast(courseId) {
  return seedDocuments({
    [`courses/${courseId}`]: { date: "2020-03-14", startsAt: new Date("2020-03-14T02:00:00Z") },
  });
}
