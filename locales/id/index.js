import account from "./account.json";
import attendance from "./attendance.json";
import cash from "./cash.json";
import common from "./common.json";
import community from "./community.json";
import communityErrors from "./communityErrors.json";
import complaints from "./complaints.json";
import customers from "./customers.json";
import deliveries from "./deliveries.json";
import equipment from "./equipment.json";
import marketplace from "./marketplace.json";
import messages from "./messages.json";
import money from "./money.json";
import orders from "./orders.json";
import receipts from "./receipts.json";
import reports from "./reports.json";
import services from "./services.json";
import training from "./training.json";
import transfers from "./transfers.json";

export const catalogs = [
  account,
  attendance,
  cash,
  common,
  community,
  communityErrors,
  complaints,
  customers,
  deliveries,
  equipment,
  marketplace,
  messages,
  money,
  orders,
  receipts,
  reports,
  services,
  training,
  transfers,
];
