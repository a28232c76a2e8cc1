import { useTranslation } from "react-i18next";
import QueryView from "../../components/QueryView.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SectionHeader from "../../components/SectionHeader.js";
import { getReviewStatus } from "../../domain/messages/chatChannel.js";
import { MESSAGE_KINDS } from "../../domain/messages/message.js";
import { useChatChannel, useMessageTemplates } from "../../hooks/messages/useMessages.js";
import { combineResults } from "../../hooks/useLiveData.js";
import ChannelHero from "./ChannelHero.js";
import DisconnectChannelButton from "./DisconnectChannelButton.js";
import TemplateCard from "./TemplateCard.js";

export default function MessageSettingsScreen() {
  const { t } = useTranslation();
  const result = combineResults({ templates: useMessageTemplates(), channel: useChatChannel() });

  return (
    <ScreenContainer title={t("messages.title")}>
      <QueryView result={result} skeletonHeights={[184, 128, 128]}>
        {({ templates, channel }) => (
          <>
            <ChannelHero channel={channel} />
            <SectionHeader title={t("messages.templates.section")} />
            {MESSAGE_KINDS.map((kind) => (
              <TemplateCard
                key={kind}
                kind={kind}
                template={templates[kind]}
                reviewStatus={channel && getReviewStatus(channel, kind, templates[kind])}
              />
            ))}
            {channel && <DisconnectChannelButton channel={channel} />}
          </>
        )}
      </QueryView>
    </ScreenContainer>
  );
}
