import { queryRewards } from "../../data/loyalty/rewards.js";
import { useLiveQuery } from "../useLiveData.js";

/** `data` holds the rewards in ascending order of `costPoints`. */
export function useRewards() {
  return useLiveQuery("rewards", queryRewards);
}
