import { STARTER_SERVICES } from "../../domain/services/starterServices.js";

/** A static code of an invented merchant. */
export const DEMO_QRIS =
  "00020101021126560015COM.EXAMPLE.WWW01189360000000000000000204TEST0303UMI51440014ID.CO.QRIS.WWW0215ID00000000000000303UMI5204721053033605802ID5914LAUNDRY CONTOH6007BANDUNG61054011162070703A016304547A";

const KILOAN_GROUP = { groupId: "kiloan", groupName: "Kiloan" };

// How the demo differs from the starter list, by the starter service's id. These come first.
const SERVICE_CHANGES = {
  "cuci-setrika": {
    ...KILOAN_GROUP,
    id: "kiloan",
    name: "Kiloan",
    branchPricesIdr: { bekasi: 6500 },
  },
  "cuci-setrika-express": {
    ...KILOAN_GROUP,
    id: "ekspres",
    name: "Kiloan Ekspres",
    branchPricesIdr: { bekasi: 11000 },
  },
  "cuci-lipat": { branchPricesIdr: { bekasi: 4500 } },
  "bed-cover": { branchPricesIdr: { bekasi: 30000 } },
  jas: { branchPricesIdr: { bekasi: 28000 } },
  karpet: { branchPricesIdr: { bekasi: 13000 } },
  "cuci-setrika-rapid": {
    ...KILOAN_GROUP,
    id: "kilat",
    name: "Kiloan Kilat",
    branchPricesIdr: { bekasi: 16000 },
  },
  koper: { excludedBranchIds: ["bekasi"] },
};

export const SERVICES = [
  ...Object.entries(SERVICE_CHANGES).map(([serviceId, changes]) => ({
    ...STARTER_SERVICES.find(({ id }) => id === serviceId),
    ...changes,
  })),
  ...STARTER_SERVICES.filter(({ id }) => !SERVICE_CHANGES[id]),
];

function createBranch(id, name, codePrefix, fields) {
  return {
    id,
    name,
    codePrefix,
    address: "",
    lat: null,
    lng: null,
    geofenceM: 100,
    timeZone: "WIB",
    phone: null,
    openingHours: null,
    qris: null,
    ...fields,
  };
}

const DAILY_HOURS = { opensAt: "07:00", closesAt: "21:00", closedWeekdays: [] };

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
      createBranch("tebet", "Tebet", "TBT", {
        address: "Jl. Tebet Raya No. 45, Jakarta Selatan",
        lat: -6.2262,
        lng: 106.8543,
        phone: "+6281200000101",
        openingHours: DAILY_HOURS,
        qris: DEMO_QRIS,
      }),
      createBranch("depok", "Depok", "DPK", {
        address: "Jl. Margonda Raya No. 212, Depok",
        lat: -6.3728,
        lng: 106.8342,
        phone: "+6281200000102",
        openingHours: DAILY_HOURS,
      }),
      createBranch("bekasi", "Bekasi", "BKS", {
        address: "Jl. Galaxy Raya No. 8, Bekasi",
        lat: -6.2701,
        lng: 106.9725,
        phone: "+6281200000103",
        openingHours: DAILY_HOURS,
      }),
    ],
  },
  {
    id: "kenanga",
    name: "Kenanga Laundry",
    city: "Jakarta Selatan",
    ownerId: "member",
    services: SERVICES.slice(0, 4).map((service) => ({ ...service, branchPricesIdr: {} })),
    rewards: [],
    branches: [
      createBranch("kemang", "Kemang", "KMG", {
        address: "Jl. Kemang Utara No. 17, Jakarta Selatan",
        lat: -6.2567,
        lng: 106.8197,
      }),
    ],
  },
  {
    id: "akademi",
    name: "Akademi Binatu",
    city: "Bandung",
    ownerId: "organizer",
    services: [],
    rewards: [],
    branches: [createBranch("pusat", "Pusat", "PST")],
  },
];
