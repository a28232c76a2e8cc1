import { savePointsRate } from "../data/pointsRate.js";
import { useMutation } from "./useMutation.js";

export function useSavePointsRate(options) {
  return useMutation(savePointsRate, options);
}
