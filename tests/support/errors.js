/** Returns the `code` of the error that `action` throws, or null when it throws none. */
export function getErrorCode(action) {
  try {
    action();
    return null;
  } catch (error) {
    return error.code;
  }
}

/** Expects `request` to reject with the DomainError `code`. */
export async function expectRejection(request, code) {
  await expect(request).rejects.toMatchObject({ code });
}
