import { useMutation } from "../useMutation.js";
import { useCommunity } from "./useCommunity.js";

/** Like useMutation, and adds the selected community's id to the input. */
export function useCommunityMutation(command, options) {
  const communityId = useCommunity().community.id;
  return useMutation((client, input) => command(client, { ...input, communityId }), options);
}
