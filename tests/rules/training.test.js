import { getDocs } from "firebase/firestore";
import { queryOrganizedCourses } from "../../data/training/courses.js";
import {
  queryCourseEnrollments,
  queryEnrollments,
  queryOwnCertificates,
} from "../../data/training/enrollments.js";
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
    [`courses/${courseId}`]: { organizerId: actors.owner.userId, startsAt: new Date(0) },
    [enrollmentPath]: { courseId, courseDate: "2020-03-14", staffId: actors.operator.userId },
  });
});

test.each(listActorsExcept(...NON_READERS))("%s lists courses", async (name) => {
  await expectAllowed(getDocs(queryOrganizedCourses(actors[name])));
});

test.each(NON_READERS)("%s cannot read a course", async (name) => {
  await expectDenied(getAs(actors[name], `courses/${courseId}`));
});

describe.each([
  ["all courses", (client) => queryEnrollments(client)],
  ["one course", (client) => queryCourseEnrollments(client, courseId)],
])("the enrollments of %s", (_, buildQuery) => {
  test.each([
    ["owner", 1],
    ["operator", 1],
    ["cashier", 0],
  ])("%s lists %i of the operator's", async (name, expectedCount) => {
    expect((await getDocs(buildQuery(actors[name]))).size).toBe(expectedCount);
  });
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

describe.each([
  ["editing a course", (client) => updateAs(client, `courses/${courseId}`, { seats: 99 })],
  ["recording a result", (client) => updateAs(client, enrollmentPath, { status: "passed" })],
  [
    "creating an enrollment",
    (client) => setAs(client, `${enrollmentPath}2`, { staffId: client.userId }),
  ],
  ["deleting an enrollment", (client) => deleteAs(client, enrollmentPath)],
  [
    "becoming an organizer",
    (client) => setAs(client, `organizers/${client.userId}`, { name: "Palsu" }),
  ],
])("%s directly", (_, sendRequest) => {
  test.each(ACTOR_NAMES)("is denied for %s", async (name) => {
    await expectDenied(sendRequest(actors[name]));
  });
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

describe("a certificate from an erased business", () => {
  const path = `courses/${courseId}/enrollments/LPT-2020-00001`;

  beforeAll(() =>
    seedDocuments({
      [path]: {
        staffId: actors.inactiveCashier.userId,
        status: "passed",
        courseDate: "2020-03-14",
      },
    }),
  );

  test("is listed by its holder, who is no longer active staff", async () => {
    expect((await getDocs(queryOwnCertificates(actors.inactiveCashier))).size).toBe(1);
  });

  test.each(listActorsExcept("inactiveCashier"))("cannot be read by %s", async (name) => {
    await expectDenied(getAs(actors[name], path));
  });

  test.each(listActorsExcept("inactiveCashier"))("cannot be listed by %s", async (name) => {
    const { userId } = actors.inactiveCashier;

    await expectDenied(getDocs(queryOwnCertificates({ ...actors[name], userId })));
  });

  test("cannot be changed by its holder", async () => {
    await expectDenied(updateAs(actors.inactiveCashier, path, { staffName: "Sari" }));
  });
});
