import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner.js";
import FormField from "../../components/FormField.js";
import FormScreen from "../../components/FormScreen.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import { connectChatChannel } from "../../data/messages/messages.js";
import { chatChannelSchema } from "../../domain/messages/chatChannel.js";
import { useMutation } from "../../hooks/useMutation.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";

const BLANK_CREDENTIAL = { accountId: "", phoneNumberId: "", accessToken: "" };

export default function ChatChannelFormScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useSchemaForm(chatChannelSchema, BLANK_CREDENTIAL);
  const mutation = useMutation(connectChatChannel, {
    successMessage: t("messages.channel.connected"),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen
      title={t("messages.channel.formTitle")}
      form={form}
      mutation={mutation}
      submitLabel={t("messages.channel.submit")}
    >
      <ListCard>
        <ListRow
          leading={<IconTile icon="logo-whatsapp" tone="success" />}
          title={t("messages.channel.formIntroTitle")}
          subtitle={t("messages.channel.formIntro")}
        />
      </ListCard>
      <FormField
        form={form}
        name="phoneNumberId"
        label={t("messages.channel.phoneNumberId")}
        icon="call-outline"
        keyboardType="number-pad"
      />
      <FormField
        form={form}
        name="accountId"
        label={t("messages.channel.accountId")}
        icon="business-outline"
        keyboardType="number-pad"
      />
      <FormField
        form={form}
        name="accessToken"
        label={t("messages.channel.accessToken")}
        hint={t("messages.channel.accessTokenHint")}
        icon="key-outline"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        secureTextEntry
      />
      <Banner message={t("messages.channel.reviewHint")} />
    </FormScreen>
  );
}
