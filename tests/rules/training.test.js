import { getDocs } from "firebase/firestore";
import { queryOrganizedCourses } from "../../data/training/courses.js";
import { queryCourseEnrollments, queryEnrollments } from "../../data/training/enrollments.js";
import { createId } from "../support/clients.js";
import { seedDocuments } from "../support/database.js";
import {
  ACTOR_NAMES,
  createActors,
  deleteAs,
  expectAllowed,
  expectDenied,
  getAs,
  listActorsExcept,
  setAs,
  updateAs,
} from "../support/rules.js";

const NON_READERS = ["inactiveCashier", "signedOut"];
const courseId = createId();

let actors;
let enrollmentPath;

beforeAll(async () => {
  let business;
  ({ business, actors } = await createActors());
  enrollmentPath = `${business.path}/enrollments/${courseId}_operator`;
  await seedDocuments({
    [`organizers/${actors.owner.userId}`]: { name: "Akademi Binatu" },
    [`courses/${courseId}`]: { organizerId: actors.owner.userId, date: "2020-03-14" },
    [enrollmentPath]: { courseId, courseDate: "2020-03-14", staffId: actors.operator.userId },
  });
});

test.each(listActorsExcept(...NON_READERS))("%s lists courses", async (name) => {
  await expectAllowed(getDocs(queryOrganizedCourses(actors[name])));
});

test.each(NON_READERS)("%s cannot read a course", async (name) => {
  await expectDenied(getAs(actors[name], `courses/${courseId}`));
});

test.each([
  ["owner", 1],
  ["operator", 1],
  ["cashier", 0],
])("%s lists %i of the operator's enrollments", async (name, expectedCount) => {
  expect((await getDocs(queryEnrollments(actors[name]))).size).toBe(expectedCount);
  expect((await getDocs(queryCourseEnrollments(actors[name], courseId))).size).toBe(expectedCount);
});

test.each(listActorsExcept("owner", "operator"))(
  "%s cannot read the operator's enrollment",
  async (name) => {
    await expectDenied(getAs(actors[name], enrollmentPath));
  },
);

test("inactive staff cannot list their own enrollments", async () => {
  await expectDenied(getDocs(queryEnrollments(actors.inactiveCashier)));
});

test.each(ACTOR_NAMES)("%s cannot write a course, a result or the organizer role", async (name) => {
  const client = actors[name];

  await expectDenied(updateAs(client, `courses/${courseId}`, { seats: 99 }));
  await expectDenied(updateAs(client, enrollmentPath, { status: "passed" }));
  await expectDenied(setAs(client, `${enrollmentPath}2`, { staffId: client.userId }));
  await expectDenied(deleteAs(client, enrollmentPath));
  await expectDenied(setAs(client, `organizers/${client.userId}`, { name: "Palsu" }));
});

test.each(ACTOR_NAMES)("%s cannot read a certificate counter", async (name) => {
  await expectDenied(getAs(actors[name], "certificateCounters/2020"));
});

test.each(ACTOR_NAMES)("%s cannot write a certificate counter", async (name) => {
  await expectDenied(setAs(actors[name], "certificateCounters/2020", { lastNumber: 0 }));
});

test("an organizer reads their own role", async () => {
  await expectAllowed(getAs(actors.owner, `organizers/${actors.owner.userId}`));
});

test.each(listActorsExcept("owner"))("%s cannot read another user's role", async (name) => {
  await expectDenied(getAs(actors[name], `organizers/${actors.owner.userId}`));
});
