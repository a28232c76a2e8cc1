function addSignInFields(staff) {
  return { hasPin: false, pinSignIns: {}, minAuthTime: 0, ...staff };
}

// Format 1 has no date of deactivation, so no past day of inactive staff earns a monthly base.
function addActivationFields(staff) {
  return { deactivatedAt: staff.active ? null : staff.createdAt, inactivePeriods: [], ...staff };
}

export const transforms = { "businesses/*/staff": [addSignInFields, addActivationFields] };
