function addSignInFields(staff) {
  return { hasPin: false, pinSignIns: {}, minAuthTime: 0, ...staff };
}

export const transforms = { "businesses/*/staff": [addSignInFields] };
