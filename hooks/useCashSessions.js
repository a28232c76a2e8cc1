import {
  closeCashSession,
  openCashSession,
  recordCashMovement,
} from "../data/money/cashSessions.js";
import { useMutation } from "./useMutation.js";

export function useOpenCashSession(options) {
  return useMutation(openCashSession, options);
}

export function useCloseCashSession(options) {
  return useMutation(closeCashSession, options);
}

export function useRecordCashMovement(options) {
  return useMutation(recordCashMovement, options);
}
