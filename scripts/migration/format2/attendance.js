function addCorrectionFields(attendance) {
  return attendance.kind === "in"
    ? { isVoided: false, corrections: [], ...attendance }
    : attendance;
}

export const transforms = { "businesses/*/attendance": [addCorrectionFields] };
