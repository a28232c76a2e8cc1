import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import IconTile from "../../../components/IconTile.js";
import ListRow from "../../../components/ListRow.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { useNeedsEmailVerification } from "../../../hooks/account/useAuthUser.js";
import { useHasRole } from "../../../hooks/useSession.js";

/** Renders nothing unless the user is an owner whose email is unverified. */
export default function EmailVerificationRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useHasRole(OWNER_ROLES);

  if (!useNeedsEmailVerification() || !isOwner) return null;
  return (
    <ListRow
      leading={<IconTile icon="mail-outline" tone="warning" />}
      title={t("verification.title")}
      subtitle={t("verification.accountHint")}
      onPress={() => navigation.navigate("EmailVerification")}
    />
  );
}
