import { useTranslation } from "react-i18next";
import { useRecoverableMutation } from "../saves/useRecoverableMutation.js";
import { useMutation } from "../useMutation.js";
import { useCommunity } from "./useCommunity.js";

/** Like useMutation, and adds the selected community's id to the input. */
export function useCommunityMutation(command, options) {
  const communityId = useCommunity().community.id;
  return useMutation((client, input) => command(client, { ...input, communityId }), options);
}

/** Like useRecoverableMutation, and adds the selected community's id to the input. */
export function useRecoverableCommunityMutation(command, options) {
  const communityId = useCommunity().community.id;
  const mutation = useRecoverableMutation(command, options);
  return { ...mutation, run: (input) => mutation.run({ ...input, communityId }) };
}

/** For a `command` that moves a member's money. Its pending save blocks only that member's forms. */
export function useMemberPaymentMutation(command, { memberId, memberName, ...options }) {
  const { t } = useTranslation();
  return useRecoverableCommunityMutation(command, {
    ...options,
    scopes: [`memberAccounts/${memberId}`],
    describeInput: ({ method, amountIdr }) => ({
      subject: `${memberName} · ${t(`paymentMethods.${method}`)}`,
      amountIdr,
    }),
  });
}
