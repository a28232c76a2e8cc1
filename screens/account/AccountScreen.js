import { useState } from "react";
import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar.js";
import Button from "../../components/Button.js";
import Column from "../../components/Column.js";
import HeroCard from "../../components/HeroCard.js";
import IconTile from "../../components/IconTile.js";
import ListCard from "../../components/ListCard.js";
import ListRow from "../../components/ListRow.js";
import Row from "../../components/Row.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import StatusBadge from "../../components/StatusBadge.js";
import Text from "../../components/Text.js";
import { isPinSignIn } from "../../domain/staff/signIn.js";
import { useToken } from "../../hooks/account/useAuthUser.js";
import { useTwoActiveOwners } from "../../hooks/staff/useStaff.js";
import { useSession } from "../../hooks/useSession.js";
import { spacing } from "../../theme/index.js";
import { ROLE_STYLES } from "../staff/roleStyles.js";
import ChangePasswordSheet from "./ChangePasswordSheet.js";
import ChangePinSheet from "./ChangePinSheet.js";
import DeleteAccountSheet from "./DeleteAccountSheet.js";
import LegalLinks from "./LegalLinks.js";
import ProfileSheet from "./ProfileSheet.js";
import SignOutSheet from "./SignOutSheet.js";
import EmailVerificationRow from "./verification/EmailVerificationRow.js";

export default function AccountScreen() {
  const { t } = useTranslation();
  const { staff, business, getBranch } = useSession();
  const token = useToken();
  const hasEmailSignIn = staff.email !== null && !(token && isPinSignIn(token));
  const owners = useTwoActiveOwners().data;
  const isOnlyOwner = owners?.length === 1 && owners[0].id === staff.id;
  const branchName =
    staff.role === "owner" ? t("common.allBranches") : getBranch(staff.branchId).name;
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  return (
    <ScreenContainer
      title={t("account.title")}
      footer={
        <Button
          variant="outline"
          icon="log-out-outline"
          label={t("common.signOut")}
          onPress={() => setSheetName("signOut")}
        />
      }
    >
      <HeroCard>
        <Row gap={spacing.md}>
          <Avatar name={staff.name} size={60} />
          <Column fill>
            <Text variant="title" tone="inverse">
              {staff.name}
            </Text>
            <Text tone="inverse">{staff.email ?? t("pins.pinOnly")}</Text>
          </Column>
        </Row>
        <Row>
          <StatusBadge
            tone="inverse"
            icon={ROLE_STYLES[staff.role].icon}
            label={t(`roles.${staff.role}`)}
          />
          <Column fill>
            <Text variant="captionStrong" tone="inverse">
              {`${business.name} · ${branchName}`}
            </Text>
          </Column>
        </Row>
      </HeroCard>
      <ListCard>
        <EmailVerificationRow />
        <ListRow
          leading={<IconTile icon="person-outline" />}
          title={t("account.changeName")}
          subtitle={t("account.changeNameHint")}
          onPress={() => setSheetName("profile")}
        />
        {staff.hasPin && (
          <ListRow
            leading={<IconTile icon="keypad-outline" tone="aqua" />}
            title={t("pins.change")}
            subtitle={t("pins.changeHint")}
            onPress={() => setSheetName("pin")}
          />
        )}
        {hasEmailSignIn && (
          <ListRow
            leading={<IconTile icon="key-outline" tone="violet" />}
            title={t("account.changePassword")}
            subtitle={t("account.changePasswordHint")}
            onPress={() => setSheetName("password")}
          />
        )}
      </ListCard>
      {hasEmailSignIn && (
        <ListCard>
          <ListRow
            leading={<IconTile icon="trash-outline" tone="danger" />}
            title={t("account.delete")}
            subtitle={t("account.deleteHint")}
            onPress={() => setSheetName("deletion")}
          />
        </ListCard>
      )}
      <LegalLinks />
      {sheetName === "pin" && <ChangePinSheet onClose={closeSheet} />}
      {sheetName === "profile" && <ProfileSheet onClose={closeSheet} />}
      {sheetName === "password" && <ChangePasswordSheet onClose={closeSheet} />}
      {sheetName === "signOut" && <SignOutSheet onClose={closeSheet} />}
      {sheetName === "deletion" && (
        <DeleteAccountSheet
          businessName={isOnlyOwner ? business.name : null}
          onClose={closeSheet}
        />
      )}
    </ScreenContainer>
  );
}
