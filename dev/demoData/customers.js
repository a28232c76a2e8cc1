import { createCustomerFields } from "../../domain/customers/customer.js";

const CUSTOMER_COUNT = 240;
const NAMED_CUSTOMERS = { rina: "Rina Wulandari", budi: "Budi Santoso", ayu: "Ayu Lestari" };
const FIRST_NAMES =
  "Andi Bayu Citra Dian Eka Fajar Gita Hadi Indah Kiki Lina Maya Nanda Oki Reza Siti Tono Umi Vina Wahyu Yuni Zaki Nur".split(
    " ",
  );
const LAST_NAMES =
  "Pratama Saputra Hidayat Permata Siregar Nasution Wijaya Rahayu Kurnia Utami Simbolon".split(" ");
const STREETS = [
  "Tebet Timur Dalam",
  "Tebet Barat",
  "Kebon Baru",
  "Asem Baris",
  "Bukit Duri",
  "Manggarai Selatan",
];

export function createCustomers({ random, businessId, createdAt }) {
  const namedEntries = Object.entries(NAMED_CUSTOMERS);

  return Array.from({ length: CUSTOMER_COUNT }, (_, index) => {
    const generatedName = `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
    const [id, name] = namedEntries[index] ?? [`customer-${index}`, generatedName];
    const profile = {
      name,
      phone: index % 12 === 11 ? null : `+628120000${String(142 + index * 37).padStart(4, "0")}`,
      address:
        index % 4 === 3 ? "" : `Jl. ${random.pickItem(STREETS)} No. ${random.nextInteger(1, 90)}`,
    };
    return { id, ...createCustomerFields({ businessId, profile, createdAt }) };
  });
}
