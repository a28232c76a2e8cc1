function createService(id, name, unit, priceIdr, turnaroundHours, overrides) {
  return {
    id,
    name,
    unit,
    priceIdr,
    turnaroundHours,
    minimumQty: 0,
    requiresIroning: false,
    archived: false,
    ...overrides,
  };
}

function createBranch(id, name, codePrefix, address, lat, lng) {
  return { id, name, codePrefix, address, lat, lng, geofenceM: 100, timeZone: "WIB" };
}

export const SERVICES = [
  createService("kiloan", "Kiloan", "kg", 7000, 48, { minimumQty: 3, requiresIroning: true }),
  createService("ekspres", "Ekspres", "kg", 12000, 24, { requiresIroning: true }),
  createService("cuci-lipat", "Cuci lipat", "kg", 5000, 48),
  createService("bed-cover", "Bed cover", "pcs", 35000, 72),
  createService("jas", "Jas", "pcs", 30000, 72, { requiresIroning: true }),
  createService("karpet", "Karpet", "m2", 15000, 120, { minimumQty: 4 }),
  createService("kilat", "Kilat", "kg", 18000, 6, { requiresIroning: true }),
  createService("selimut", "Selimut", "pcs", 15000, 48),
  createService("kemeja", "Kemeja", "pcs", 10000, 48, { requiresIroning: true }),
  createService("sepatu", "Sepatu", "pcs", 35000, 72),
  createService("gorden", "Gorden", "m2", 10000, 96),
];

const REWARDS = [
  { id: "voucher-5000", name: "Potongan Rp5.000", costPoints: 2000, discountIdr: 5000 },
  { id: "laundry-bag", name: "Tas laundry", costPoints: 3500, discountIdr: 0 },
  { id: "free-3kg", name: "Gratis kiloan 3 kg", costPoints: 7500, discountIdr: 21000 },
];

export const BUSINESSES = [
  {
    id: "melati",
    name: "Melati Laundry",
    city: "Jakarta Selatan",
    ownerId: "owner",
    services: SERVICES,
    rewards: REWARDS,
    branches: [
      createBranch(
        "tebet",
        "Tebet",
        "TBT",
        "Jl. Tebet Raya No. 45, Jakarta Selatan",
        -6.2262,
        106.8543,
      ),
      createBranch("depok", "Depok", "DPK", "Jl. Margonda Raya No. 212, Depok", -6.3728, 106.8342),
      createBranch("bekasi", "Bekasi", "BKS", "Jl. Galaxy Raya No. 8, Bekasi", -6.2701, 106.9725),
    ],
  },
  {
    id: "kenanga",
    name: "Kenanga Laundry",
    city: "Jakarta Selatan",
    ownerId: "member",
    services: SERVICES.slice(0, 4),
    rewards: [],
    branches: [
      createBranch(
        "kemang",
        "Kemang",
        "KMG",
        "Jl. Kemang Utara No. 17, Jakarta Selatan",
        -6.2567,
        106.8197,
      ),
    ],
  },
  {
    id: "akademi",
    name: "Akademi Binatu",
    city: "Bandung",
    ownerId: "organizer",
    services: [],
    rewards: [],
    branches: [createBranch("pusat", "Pusat", "PST", "", null, null)],
  },
];
