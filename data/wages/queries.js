import { limit, orderBy, query, where } from "firebase/firestore";
import { getMonthRange } from "../../domain/dateRange.js";
import { getBusinessCollection, getBusinessDocument } from "../references.js";

const MAX_MONTH_DAY_COUNT = 31;

function whereInMonth(field, month) {
  const { firstDate, lastDate } = getMonthRange(month);
  return [where(field, ">=", firstDate), where(field, "<=", lastDate), orderBy(field, "desc")];
}

export function getPieceRatesReference(client) {
  return getBusinessDocument(client, "wageSettings", "pieceRates");
}

export function getWageAccountReference(client, staffId) {
  return getBusinessDocument(client, "wageAccounts", staffId);
}

export function getPayslipReference(client, payslipId) {
  return getBusinessDocument(client, "payslips", payslipId);
}

/** Selects the payslips that end in `month`. The staff count bounds it, and its total needs them all. */
export function queryMonthPayslips(client, { month }) {
  return query(getBusinessCollection(client, "payslips"), ...whereInMonth("lastDate", month));
}

export function queryOwnPayslips(client) {
  return query(
    getBusinessCollection(client, "payslips"),
    where("staffId", "==", client.userId),
    orderBy("lastDate", "desc"),
  );
}

export function queryWorkDays(client, { staffId, month }) {
  return query(
    getBusinessCollection(client, "summaries"),
    where("kind", "==", "workDay"),
    where("staffId", "==", staffId),
    ...whereInMonth("period", month),
    limit(MAX_MONTH_DAY_COUNT),
  );
}
