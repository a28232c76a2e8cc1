async function addCourseTerms(course, reader) {
  const organizer = await reader.readRecord(`/organizers/${course.organizerId}`);
  const cancellation = organizer || course.hasResults ? null : { reason: null };
  return { feeIdr: null, contactPhone: null, seatsPerBusiness: null, cancellation, ...course };
}

async function addNoticeFields(enrollment, reader) {
  const course = await addCourseTerms(
    await reader.readRecord(`/courses/${enrollment.courseId}`),
    reader,
  );
  return {
    isCourseCancelled: course.cancellation !== null,
    hasOwnerNotice: false,
    hasStaffNotice: false,
    ...enrollment,
  };
}

function addRevocation(enrollment) {
  return { revocation: null, ...enrollment };
}

export const transforms = {
  "businesses/*/enrollments": [addNoticeFields, addRevocation],
  courses: [addCourseTerms],
};
