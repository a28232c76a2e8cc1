import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Column from "../../components/Column.js";
import HeroCard from "../../components/HeroCard.js";
import IconTile from "../../components/IconTile.js";
import Row from "../../components/Row.js";
import SaveButton from "../../components/SaveButton.js";
import Text from "../../components/Text.js";
import { syncChatTemplates } from "../../data/messages/messages.js";
import { useErrorToast } from "../../hooks/useErrorMessage.js";
import { useMutation } from "../../hooks/useMutation.js";
import { spacing } from "../../theme/index.js";

/** Shows who sends the messages. `channel` is null without a Cloud API channel. */
export default function ChannelHero({ channel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mutation = useMutation(syncChatTemplates, {
    successMessage: t("messages.channel.synced"),
    onError: useErrorToast(),
  });

  return (
    <HeroCard>
      <Row gap={spacing.md}>
        <IconTile icon="logo-whatsapp" tone="success" size={48} />
        <Column fill>
          <Text variant="caption" tone="inverse">
            {t("messages.channel.senderLabel")}
          </Text>
          <Text variant="title" tone="inverse" numberOfLines={1} adjustsFontSizeToFit>
            {channel?.displayPhone ?? t("messages.channel.deviceSender")}
          </Text>
        </Column>
      </Row>
      <Text variant="caption" tone="inverse">
        {channel ? t("messages.channel.reviewHint") : t("messages.channel.connectHint")}
      </Text>
      {channel ? (
        <SaveButton
          mutation={mutation}
          variant="inverse"
          size="small"
          icon="sync"
          label={t("messages.channel.sync")}
          onPress={mutation.run}
        />
      ) : (
        <Button
          variant="inverse"
          size="small"
          icon="link"
          label={t("messages.channel.connect")}
          onPress={() => navigation.navigate("ChatChannelForm")}
        />
      )}
    </HeroCard>
  );
}
