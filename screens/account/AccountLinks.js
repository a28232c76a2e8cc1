import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Column from "../../components/Column.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import TextButton from "../../components/TextButton.js";
import { useSignOut } from "../../hooks/account/useSignOut.js";
import { useSessionStore } from "../../hooks/useSessionStore.js";
import { spacing } from "../../theme/index.js";
import DeleteAccountSheet from "./DeleteAccountSheet.js";

/** Sign-out and account deletion, for a user who has no access to a business. */
export default function AccountLinks() {
  const { t } = useTranslation();
  const email = useSessionStore((state) => state.user?.email);
  const signOut = useSignOut();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Column align="center" style={styles.links}>
      <Text variant="caption" tone="secondary" align="center">
        {t("account.signedInAs", { email })}
      </Text>
      <Row gap={spacing.lg}>
        <TextButton label={t("common.signOut")} onPress={signOut} />
        <TextButton tone="danger" label={t("account.delete")} onPress={() => setIsDeleting(true)} />
      </Row>
      {isDeleting && <DeleteAccountSheet onClose={() => setIsDeleting(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: "auto", paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
});
