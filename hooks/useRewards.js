import { deleteReward, queryRewards, saveReward } from "../data/rewards.js";
import { useLiveQuery } from "./useLiveData.js";
import { useMutation } from "./useMutation.js";

/** `data` holds the rewards in ascending order of `costPoints`. */
export function useRewards() {
  return useLiveQuery("rewards", queryRewards);
}

export function useSaveReward(options) {
  return useMutation(saveReward, options);
}

export function useDeleteReward(options) {
  return useMutation(deleteReward, options);
}
