import { useTranslation } from "react-i18next";
import ErrorText from "../../../components/ErrorText.js";
import Row from "../../../components/Row.js";
import SaveButton from "../../../components/SaveButton.js";
import { respondToMeeting } from "../../../data/community/commands.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useCommunityMutation } from "../../../hooks/community/useCommunityMutation.js";

/** Records whether the member `memberId` will attend. */
export default function ResponseButtons({ announcementId, memberId, onSaved }) {
  const { t } = useTranslation();
  const respondent = useCommunity().membership.memberId === memberId ? "self" : "other";
  const declineMutation = useCommunityMutation(respondToMeeting, { onSuccess: onSaved });
  const attendMutation = useCommunityMutation(respondToMeeting, { onSuccess: onSaved });

  function sendResponse(mutation, isAttending) {
    if (declineMutation.isPending || attendMutation.isPending) return;
    mutation.run({ announcementId, memberId, isAttending });
  }

  return (
    <>
      <ErrorText error={attendMutation.error ?? declineMutation.error} />
      <Row>
        <SaveButton
          fill
          variant="outline"
          mutation={declineMutation}
          label={t(`community.meetings.decline.${respondent}`)}
          onPress={() => sendResponse(declineMutation, false)}
        />
        <SaveButton
          fill
          mutation={attendMutation}
          label={t(`community.meetings.attend.${respondent}`)}
          onPress={() => sendResponse(attendMutation, true)}
        />
      </Row>
    </>
  );
}
