import account from "./account.json";
import attendance from "./attendance.json";
import audit from "./audit.json";
import branches from "./branches.json";
import cash from "./cash.json";
import common from "./common.json";
import community from "./community.json";
import complaints from "./complaints.json";
import corrections from "./corrections.json";
import customers from "./customers.json";
import dashboard from "./dashboard.json";
import deliveries from "./deliveries.json";
import equipment from "./equipment.json";
import expenses from "./expenses.json";
import imports from "./imports.json";
import loyalty from "./loyalty.json";
import marketplace from "./marketplace.json";
import menu from "./menu.json";
import messages from "./messages.json";
import migration from "./migration.json";
import orderHandling from "./orderHandling.json";
import orders from "./orders.json";
import payments from "./payments.json";
import prepaid from "./prepaid.json";
import receipts from "./receipts.json";
import receivables from "./receivables.json";
import reports from "./reports.json";
import saves from "./saves.json";
import scanner from "./scanner.json";
import services from "./services.json";
import staff from "./staff.json";
import training from "./training.json";
import transfers from "./transfers.json";
import wages from "./wages.json";
import web from "./web.json";

export const catalogs = [
  account,
  attendance,
  audit,
  branches,
  cash,
  common,
  community,
  complaints,
  corrections,
  customers,
  dashboard,
  deliveries,
  equipment,
  expenses,
  imports,
  loyalty,
  marketplace,
  menu,
  messages,
  migration,
  orderHandling,
  orders,
  payments,
  prepaid,
  receipts,
  receivables,
  reports,
  saves,
  scanner,
  services,
  staff,
  training,
  transfers,
  wages,
  web,
];
