export const DEMO_PASSWORD = "lipat-demo-123";
/** The PIN of every demo staff member who has one. */
export const DEMO_PIN = "246810";

function createLogin(id, name, description, staff) {
  return { id, email: `${id}@lipat.test`, name, description, staff };
}

function assignStaff(role, branchId, businessId = "melati") {
  return { role, branchId, businessId };
}

/** Each `id` is also the user's uid. */
export const DEMO_LOGINS = [
  createLogin(
    "owner",
    "Dewi Anggraini",
    "Owner of Melati Laundry, community manager",
    assignStaff("owner", "tebet"),
  ),
  createLogin("cashier", "Sari Wulandari", "Cashier, Tebet", assignStaff("cashier", "tebet")),
  createLogin("operator", "Joko Susilo", "Operator, Tebet", assignStaff("operator", "tebet")),
  createLogin("driver", "Agus Setiawan", "Driver, Tebet", assignStaff("driver", "tebet")),
  createLogin("cashier-depok", "Dimas Prasetyo", "Cashier, Depok", assignStaff("cashier", "depok")),
  createLogin(
    "cashier-bekasi",
    "Putri Maharani",
    "Cashier, Bekasi, with no open session",
    assignStaff("cashier", "bekasi"),
  ),
  createLogin(
    "member",
    "Hendra Gunawan",
    "Owner of Kenanga Laundry, community member, seller",
    assignStaff("owner", "kemang", "kenanga"),
  ),
  createLogin(
    "organizer",
    "Ratna Kusuma",
    "Training organizer, owner of an empty laundry",
    assignStaff("owner", "pusat", "akademi"),
  ),
];
