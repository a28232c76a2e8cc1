// Derives a service's other fields from its name, in Indonesian or English.
import { normalizeText } from "../text.js";

// The first match wins, so an item precedes a process: "Cuci setrika jas" is a suit.
const ITEM_PATTERNS = [
  [/\b(bed ?cover|sprei|seprai|seprei|kasur|bantal|guling|bed|pillow)/, "bedCover", "household"],
  [/\b(selimut|handuk|taplak|blanket|towel|sleeping bag)/, "blanket", "household"],
  [/\b(karpet|sajadah|keset|ambal|tikar|carpet|rug)/, "carpet", "household"],
  [/\b(gord[ey]n|[hk]orden|vitra[sg]|tirai|curtain)/, "curtain", "household"],
  [/\b(sepatu|sandal|shoe|sneaker|boot)/, "shoes", "other"],
  [/\b(tas\b|ransel|koper|helm|stroller|bag\b|backpack)/, "bag", "other"],
  [/\b(dompet|wallet)/, "wallet", "other"],
  [/\b(boneka|doll|plush)/, "doll", "other"],
  [/\b(jas\b|blazer|jaket|mantel|almamater|suit|jacket|coat)/, "suit", "clothing"],
  [/\b(gaun|kebaya|gamis|rok\b|mukena|dress|skirt)/, "dress", "clothing"],
  [/\b(celana|jeans|sarung|trouser|pants)/, "trousers", "clothing"],
  [/\b(kemeja|kaos|kaus|batik|seragam|blus|shirt|sweater)/, "shirt", "clothing"],
];
const PROCESS_PATTERNS = [
  [/\b(setrika|gosok|iron)/, "basket"],
  [/\b(lipat|fold)/, "foldedClothes"],
  [/\b(kering|pengering|dry)/, "dryer"],
  [/\b(cuci (saja|basah)|wash only|koin)/, "washer"],
];
const UNIT_DEFAULTS = {
  kg: { illustration: "basket", category: "weight" },
  pcs: { illustration: "shirt", category: "other" },
  m2: { illustration: "carpet", category: "household" },
};
// Only at the start, because "Kiloan + setrika" includes washing.
const IRON_ONLY_PATTERN = /^(?!.*\b(cuci|wash))(hanya |jasa )?(se?te?rika|gosok|iron)/;
const SPEED_SUFFIX_PATTERN = /^(.+?)[\s(-]+(?:(regul[ae]r)|(ekspres|express?)|kilat)\)?$/i;

/** Returns `{ illustration, category, requiresWashing }`. */
export function suggestServiceTerms(name, unit) {
  const text = normalizeText(name).toLowerCase();
  const matchesText = ([pattern]) => pattern.test(text);
  const requiresWashing = !IRON_ONLY_PATTERN.test(text);
  const [, itemIllustration, itemCategory] = ITEM_PATTERNS.find(matchesText) ?? [];
  const processIllustration = requiresWashing ? PROCESS_PATTERNS.find(matchesText)?.[1] : "iron";
  return {
    illustration: itemIllustration ?? processIllustration ?? UNIT_DEFAULTS[unit].illustration,
    category: itemCategory ?? UNIT_DEFAULTS[unit].category,
    requiresWashing,
  };
}

/** Returns `{ groupName: "Cuci lipat", speed: "express" }` for "Cuci lipat (express)". */
export function splitSpeedSuffix(name) {
  const [, groupName, regularWord, expressWord] = SPEED_SUFFIX_PATTERN.exec(name) ?? [];
  if (!groupName) return { groupName: name, speed: "regular" };
  if (regularWord) return { groupName, speed: "regular" };
  return { groupName, speed: expressWord ? "express" : "rapid" };
}
