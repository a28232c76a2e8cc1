import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Banner from "../../../components/Banner.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import QrCode from "../../../components/QrCode.js";
import Row from "../../../components/Row.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import Text from "../../../components/Text.js";
import { formatAccessCode } from "../../../domain/accessCode.js";
import { createInvitationMessage } from "../../../domain/community/messages.js";
import { useCommunity } from "../../../hooks/community/useCommunity.js";
import { useSharing } from "../../../hooks/useSharing.js";
import { spacing } from "../../../theme/index.js";
import MissingCodeView from "./MissingCodeView.js";
import ReplaceCodeSheet from "./ReplaceCodeSheet.js";

const QR_CODE_SIZE = 176;

/** `joinCode` is null for a member who was unlinked or reinstated, until an admin creates one. */
export default function JoinCodeView({ title, name, hint, joinCode, memberId }) {
  const { t } = useTranslation();
  const { community } = useCommunity();
  const { copyText, shareText } = useSharing();
  const [isReplacing, setIsReplacing] = useState(false);

  if (!joinCode) return <MissingCodeView title={title} name={name} memberId={memberId} />;

  return (
    <ScreenContainer
      title={title}
      footer={
        <Button
          icon="share-outline"
          label={t("community.invite.share")}
          onPress={() =>
            shareText(
              createInvitationMessage(community, { joinCode, memberName: memberId && name }),
            )
          }
        />
      }
    >
      <Card style={styles.card}>
        <Text variant="section" align="center">
          {name}
        </Text>
        <QrCode
          value={formatAccessCode(joinCode)}
          size={QR_CODE_SIZE}
          label={t("community.invite.qrCode")}
        />
        <Text selectable variant="display" tone="primary">
          {formatAccessCode(joinCode)}
        </Text>
        <Row style={styles.actions}>
          <Button
            fill
            size="small"
            variant="tonal"
            icon="copy-outline"
            label={t("common.copy")}
            onPress={() => copyText(formatAccessCode(joinCode))}
          />
          <Button
            fill
            size="small"
            variant="tonal"
            icon="refresh"
            label={t("community.invite.replace")}
            onPress={() => setIsReplacing(true)}
          />
        </Row>
      </Card>
      <Banner message={hint} />
      {isReplacing && (
        <ReplaceCodeSheet memberId={memberId} onClose={() => setIsReplacing(false)} />
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.gutter },
  actions: { alignSelf: "stretch" },
});
