import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Row from "../../components/Row.js";
import TextButton from "../../components/TextButton.js";
import { LEGAL_PAGE_PATHS } from "../../domain/web/links.js";
import { useClient } from "../../hooks/useClient.js";
import { useDevice } from "../../hooks/useDevice.js";
import { useErrorToast } from "../../hooks/useErrorMessage.js";
import { spacing } from "../../theme/index.js";

export default function LegalLinks() {
  const { t, i18n } = useTranslation();
  const { webBaseUrl } = useClient();
  const { linking } = useDevice();
  const showErrorToast = useErrorToast();

  return (
    <Row wrap gap={spacing.lg} style={styles.links}>
      {Object.entries(LEGAL_PAGE_PATHS).map(([name, paths]) => (
        <TextButton
          key={name}
          tone="secondary"
          label={t(`legalLinks.${name}`)}
          onPress={() => linking.openUrl(webBaseUrl + paths[i18n.language]).catch(showErrorToast)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: "center", rowGap: 0 },
});
