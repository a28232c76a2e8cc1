import { useState } from "react";
import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import Banner from "../../components/Banner.js";
import ChipGroup from "../../components/ChipGroup.js";
import ListRow from "../../components/ListRow.js";
import QueryView from "../../components/QueryView.js";
import Sheet from "../../components/Sheet.js";
import { createMessageValues, listMessageKinds } from "../../domain/messages/message.js";
import { formatPhoneNumber } from "../../domain/phoneNumber.js";
import { fillTemplate } from "../../domain/text.js";
import { useMessageTemplates } from "../../hooks/messages/useMessages.js";
import { useNow } from "../../hooks/useNow.js";
import { useSession } from "../../hooks/useSession.js";
import { useReceiptUrl } from "../../hooks/web/useReceiptUrl.js";
import MessageActions from "./MessageActions.js";
import MessageBubble from "./MessageBubble.js";

/** Previews and sends a message about `order`. Without `kind`, starts on the most relevant one. */
export default function MessageSheet({ order, kind: initialKind, onClose }) {
  const { t } = useTranslation();
  const { business, getBranch } = useSession();
  const templates = useMessageTemplates();
  const receiptUrl = useReceiptUrl(order);
  const kinds = [...new Set([initialKind, ...listMessageKinds(order, useNow())])].filter(Boolean);
  const [selectedKind, setSelectedKind] = useState(null);
  // No template applies once the order is cancelled.
  if (kinds.length === 0) return null;

  const kind = kinds.includes(selectedKind) ? selectedKind : kinds[0];
  const values = createMessageValues({
    business,
    branch: getBranch(order.branchId),
    order,
    receiptUrl,
  });
  const text = fillTemplate(templates.data?.[kind] ?? "", values);
  const { code, customerName, customerPhone } = order;

  return (
    <Sheet
      title={t("messages.sheetTitle")}
      onClose={onClose}
      footer={
        templates.data && <MessageActions order={order} kind={kind} text={text} onDone={onClose} />
      }
    >
      <ListRow
        leading={<Avatar name={customerName} />}
        title={customerName}
        subtitle={customerPhone ? `${formatPhoneNumber(customerPhone)} · ${code}` : code}
      />
      {!customerPhone && (
        <Banner
          tone="warning"
          icon="call-outline"
          title={t("messages.noPhoneTitle")}
          message={t("messages.noPhoneHint")}
        />
      )}
      {kinds.length > 1 && (
        <ChipGroup
          layout="scroll"
          options={kinds.map((value) => ({ value, label: t(`messages.kinds.${value}`) }))}
          value={kind}
          onChange={setSelectedKind}
        />
      )}
      <QueryView result={templates} skeletonHeights={[184]}>
        {() => <MessageBubble text={text} />}
      </QueryView>
    </Sheet>
  );
}
