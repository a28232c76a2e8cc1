const NAME_PREFIXES =
  `Akasia Alamanda Amanah Asoka Bahagia Bening Berkah Bintang Cahaya Cempaka Ceria Damai
  Delima Edelweis Embun Gemilang Harum Jelita Kamboja Kemuning Kilau Lavender Lestari Mawar Mentari Mutiara
  Nusa Pelangi Permata Pinus Rapi Sakura Segar Seroja Tanjung Tulip Wangi Wijaya`.split(/\s+/);
const NAME_SUFFIXES = ["Laundry", "Wash", "Kiloan", "Clean", "Binatu"];
const GIVEN_NAMES = [
  "Budi",
  "Siti",
  "Rudi",
  "Wati",
  "Eko",
  "Lina",
  "Fajar",
  "Nur",
  "Yanto",
  "Maya",
];
const FAMILY_NAMES = ["Santoso", "Hidayat", "Siregar", "Wibowo", "Nasution", "Halim", "Saputra"];

// `joinMonthIndex` counts months from the community's first; the default is 0.
const NAMED_MEMBERS = [
  { id: "melati", name: "Melati Laundry", ownerName: "Dewi Anggraini", businessId: "melati" },
  { id: "kenanga", name: "Kenanga Laundry", ownerName: "Hendra Gunawan", businessId: "kenanga" },
  { id: "cemara", name: "Cemara Wash" },
  { id: "teratai", name: "Teratai Laundry" },
  { id: "anggrek", name: "Anggrek Clean" },
  { id: "dahlia", name: "Dahlia Kiloan", businessId: null, joinCode: "DAHY2345" },
  { id: "beringin", name: "Beringin Laundry", isExempt: true },
  { id: "bougenville", name: "Bougenville Premium Laundry & Dry Clean" },
  { id: "soka", name: "Soka Laundry" },
  { id: "palem", name: "Palem Wash" },
  { id: "aster", name: "Aster Laundry", joinMonthIndex: 3 },
  { id: "flamboyan", name: "Flamboyan", joinMonthIndex: 3 },
];

export const DEMO_APPLICANTS = [
  { id: "lili", name: "Lili Laundry", ownerName: "Ayu Permata", businessId: "demo-lili" },
  { id: "kenari", name: "Kenari Express", ownerName: "Bayu Nugroho", businessId: "demo-kenari" },
];

const generatedMembers = NAME_PREFIXES.map((prefix, index) => ({
  id: prefix.toLowerCase(),
  name: `${prefix} ${NAME_SUFFIXES[index % NAME_SUFFIXES.length]}`,
}));

/** Fifty members, of whom two become former members. */
export const DEMO_MEMBERS = [...NAMED_MEMBERS, ...generatedMembers].map((member, index) => ({
  businessId: `demo-${member.id}`,
  ownerName: `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`,
  phone: `+628130000${String(index + 100).padStart(4, "0")}`,
  joinMonthIndex: 0,
  ...member,
}));
