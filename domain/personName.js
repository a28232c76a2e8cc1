const HONORIFICS = "bu|ibu|pak|bapak|mbak|mas|bang|kak|teh";
const HONORIFIC_PATTERN = new RegExp(`^(${HONORIFICS}) `, "i");
const FIRST_NAME_PATTERN = new RegExp(`^((${HONORIFICS}|\\S+\\.|\\w) )?\\S+`, "i");

/** Keeps an honorific or an initial before the name: "Bu Rina" or "M. Yusuf". */
export function getFirstName(name) {
  return name.match(FIRST_NAME_PATTERN)[0];
}

export function hasHonorific(name) {
  return HONORIFIC_PATTERN.test(name);
}
