import { migrateDump, readDump } from "../../support/format1Dump.js";

test("a course has no stated fee, contact or seat limit", async () => {
  expect((await migrateDump()).readRecord("courses/course-full")).toMatchObject({
    feeIdr: null,
    contactPhone: null,
    seatsPerBusiness: null,
    cancellation: null,
  });
});

test("a revoked organizer's course is cancelled unless it has results", async () => {
  const dump = readDump();
  dump.delete("organizers/organizer");

  const { readRecord } = await migrateDump(dump);

  expect(readRecord("courses/course-full").cancellation).toEqual({ reason: null });
  expect(readRecord("courses/course-ended").cancellation).toBeNull();
  expect(readRecord("businesses/kenanga/enrollments/course-full_member")).toMatchObject({
    isCourseCancelled: true,
    hasOwnerNotice: false,
    hasStaffNotice: false,
  });
});

test("an enrollment has no revoked certificate", async () => {
  const { readRecord } = await migrateDump();

  expect(readRecord("businesses/kenanga/enrollments/course-full_member").revocation).toBeNull();
});
