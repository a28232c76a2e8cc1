// Unsaved photos wait as files, because Android limits one AsyncStorage value to 2 MB.

function listFileNames(value) {
  if (value === null || typeof value !== "object") return [];
  return value.photoFileName ? [value.photoFileName] : Object.values(value).flatMap(listFileNames);
}

/** Writes each unsaved photo in `value` to a file. Returns a JSON copy that names the files. */
export async function writePhotoFiles(files, value) {
  const writes = [];
  const json = JSON.stringify(value, (_, field) => {
    if (!field?.thumbnailBase64) return field;
    const photoFileName = `photo-${field.id}.json`;
    writes.push(files.writeText(photoFileName, JSON.stringify(field)));
    return { photoFileName };
  });
  await Promise.all(writes);
  return JSON.parse(json);
}

/** The inverse of writePhotoFiles. */
export async function readPhotoFiles(files, value) {
  const textByFileName = {};
  for (const fileName of listFileNames(value)) {
    textByFileName[fileName] = await files.readText(fileName);
  }
  return JSON.parse(JSON.stringify(value), (_, field) =>
    field?.photoFileName ? JSON.parse(textByFileName[field.photoFileName]) : field,
  );
}

export function deletePhotoFiles(files, value) {
  // A file that remains only takes space, so a failure must not fail the save.
  return Promise.allSettled(listFileNames(value).map((fileName) => files.deleteFile(fileName)));
}
