import { createServices, SERVICE_SPEEDS } from "./service.js";
import { suggestServiceTerms } from "./serviceSuggestions.js";

const IRONED = { requiresIroning: true };

/** Each of `speeds` is `[priceIdr, turnaroundHours]`, from the slowest. */
function createStarterGroup(groupId, name, unit, speeds, overrides) {
  return {
    groupId,
    name,
    unit,
    ...suggestServiceTerms(name, unit),
    minimumQty: 0,
    requiresIroning: false,
    excludedBranchIds: [],
    speeds: speeds.map(([priceIdr, turnaroundHours], index) => ({
      speed: SERVICE_SPEEDS[index],
      priceIdr,
      turnaroundHours,
      branchPricesIdr: {},
    })),
    ...overrides,
  };
}

// prettier-ignore
const STARTER_GROUPS = [
  createStarterGroup("cuci-setrika", "Cuci setrika", "kg", [[7000, 48], [12000, 24], [18000, 6]], { ...IRONED, minimumQty: 3 }),
  createStarterGroup("cuci-lipat", "Cuci lipat", "kg", [[5000, 48], [8000, 24], [12000, 6]]),
  createStarterGroup("setrika-saja", "Setrika saja", "kg", [[5000, 48], [8000, 24]], IRONED),
  createStarterGroup("cuci-kering", "Cuci kering", "kg", [[4000, 24]]),
  createStarterGroup("pakaian-bayi", "Pakaian bayi", "kg", [[12000, 48]], IRONED),
  createStarterGroup("kemeja", "Kemeja", "pcs", [[10000, 48], [15000, 24]], IRONED),
  createStarterGroup("celana", "Celana", "pcs", [[10000, 48]], IRONED),
  createStarterGroup("jas", "Jas", "pcs", [[30000, 72], [45000, 24]], IRONED),
  createStarterGroup("jaket", "Jaket", "pcs", [[18000, 72]]),
  createStarterGroup("batik", "Batik", "pcs", [[15000, 72]], IRONED),
  createStarterGroup("kebaya", "Kebaya", "pcs", [[30000, 72]], IRONED),
  createStarterGroup("gaun", "Gaun", "pcs", [[40000, 72]], IRONED),
  createStarterGroup("mukena", "Mukena", "pcs", [[12000, 48]], IRONED),
  createStarterGroup("bed-cover", "Bed cover", "pcs", [[35000, 72], [50000, 24]]),
  createStarterGroup("selimut", "Selimut", "pcs", [[15000, 48]]),
  createStarterGroup("sprei", "Sprei", "pcs", [[12000, 48]], IRONED),
  createStarterGroup("bantal", "Bantal", "pcs", [[15000, 72]]),
  createStarterGroup("handuk", "Handuk", "pcs", [[6000, 48]]),
  createStarterGroup("sajadah", "Sajadah", "pcs", [[10000, 48]]),
  createStarterGroup("karpet", "Karpet", "m2", [[15000, 120]], { minimumQty: 4 }),
  createStarterGroup("gorden", "Gorden", "m2", [[10000, 96]]),
  createStarterGroup("sepatu", "Sepatu", "pcs", [[35000, 72], [55000, 24]]),
  createStarterGroup("tas", "Tas", "pcs", [[30000, 72]]),
  createStarterGroup("boneka-kecil", "Boneka kecil", "pcs", [[10000, 72]]),
  createStarterGroup("boneka-besar", "Boneka besar", "pcs", [[35000, 96]]),
  createStarterGroup("koper", "Koper", "pcs", [[60000, 120]]),
];

export const STARTER_FAVORITE_IDS = [
  "cuci-setrika",
  "cuci-lipat",
  "setrika-saja",
  "bed-cover",
  "jas",
  "sepatu",
  "karpet",
];

/** A full laundry's price list. */
export const STARTER_SERVICES = STARTER_GROUPS.flatMap(({ groupId, ...terms }) => {
  const index = STARTER_FAVORITE_IDS.indexOf(groupId);
  return createServices(terms, { groupId, favoriteRank: index === -1 ? null : index });
});
