import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Column from "../../components/Column.js";
import HeroCard from "../../components/HeroCard.js";
import IconButton from "../../components/IconButton.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import Row from "../../components/Row.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import Text from "../../components/Text.js";
import { formatAccessCode } from "../../domain/accessCode.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useSession } from "../../hooks/useSession.js";
import { useSharing } from "../../hooks/useSharing.js";
import { spacing } from "../../theme/index.js";
import RevokeInviteSheet from "./RevokeInviteSheet.js";
import { ROLE_STYLES } from "./roleStyles.js";

export default function InviteDetailScreen({ navigation, route: { params: invite } }) {
  const { t } = useTranslation();
  const { business, getBranch } = useSession();
  const { formatDate } = useFormatters();
  const { copyText, openWhatsApp } = useSharing();
  const [isRevoking, setIsRevoking] = useState(false);
  const code = formatAccessCode(invite.code);
  const role = t(`roles.${invite.role}`);
  const branch = getBranch(invite.branchId).name;
  const expiry = formatDate(new Date(invite.expiresAtMs), "dateTime");
  const text = t("staff.inviteMessage", { business: business.name, role, branch, code, expiry });

  return (
    <ScreenContainer
      title={t("staff.inviteReady")}
      headerActions={
        <IconButton
          icon="trash-outline"
          label={t("staff.revoke")}
          onPress={() => setIsRevoking(true)}
        />
      }
      footer={
        <Row>
          <Button variant="tonal" label={t("common.done")} onPress={navigation.goBack} />
          <Button
            fill
            icon="logo-whatsapp"
            label={t("staff.sendInvite")}
            onPress={() => openWhatsApp({ text })}
          />
        </Row>
      }
    >
      <HeroCard>
        <Column align="center" gap={spacing.sm}>
          <Text variant="label" tone="inverse">
            {t("staff.inviteCode")}
          </Text>
          <Text selectable variant="display" tone="inverse" maxFontSizeMultiplier={1}>
            {code}
          </Text>
          <Button
            size="small"
            variant="inverse"
            icon="copy-outline"
            label={t("staff.copyCode")}
            onPress={() => copyText(code)}
          />
        </Column>
      </HeroCard>
      <ListCard>
        <ListRow
          leading={<IconTile {...ROLE_STYLES[invite.role]} />}
          title={`${role} · ${branch}`}
          subtitle={t(`staff.roleHints.${invite.role}`)}
        />
        <ListRow
          leading={<IconTile icon="time-outline" tone="warning" />}
          title={t("staff.inviteExpiry", { expiry })}
          subtitle={t("staff.inviteExpiryHint")}
        />
        <ListRow
          leading={<IconTile icon="phone-portrait-outline" />}
          title={t("staff.inviteUsage")}
          subtitle={t("staff.inviteUsageHint")}
        />
      </ListCard>
      {isRevoking && (
        <RevokeInviteSheet
          code={code}
          onRevoked={navigation.goBack}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </ScreenContainer>
  );
}
