import { useTranslation } from "react-i18next";
import RecordScreen from "../../components/RecordScreen.js";
import { useMessageTemplates } from "../../hooks/messages/useMessages.js";
import MessageTemplateForm from "./MessageTemplateForm.js";

export default function MessageTemplateScreen({ route }) {
  const { t } = useTranslation();
  const { kind } = route.params;
  const result = useMessageTemplates();
  const title = t(`messages.kinds.${kind}`);

  return (
    <RecordScreen title={title} result={result}>
      {(templates) => (
        <MessageTemplateForm title={title} kind={kind} savedTemplate={templates[kind]} />
      )}
    </RecordScreen>
  );
}
