function addSignInFields(staff) {
  return { hasPin: false, pinSignIns: {}, minAuthTime: 0, deactivatedAt: null, ...staff };
}

export const transforms = { "businesses/*/staff": [addSignInFields] };
