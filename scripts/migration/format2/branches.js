function addContactAndHours(branch) {
  return { phone: null, openingHours: null, qris: null, ...branch };
}

export const transforms = { "businesses/*/branches": [addContactAndHours] };
