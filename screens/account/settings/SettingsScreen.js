import { useTranslation } from "react-i18next";
import IconTile from "../../../components/IconTile.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import Logo from "../../../components/Logo.js";
import Row from "../../../components/Row.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import SegmentedControl from "../../../components/SegmentedControl.js";
import Text from "../../../components/Text.js";
import { useCanOpenRoute } from "../../../hooks/useCanOpenRoute.js";
import { useDevice } from "../../../hooks/useDevice.js";
import { setLanguage } from "../../../hooks/usePreferenceStore.js";
import { LANGUAGES } from "../../../locales/index.js";
import BusinessProfileCard from "./BusinessProfileCard.js";

const LINKS = [
  { routeName: "StaffList", icon: "id-card-outline", tone: "violet" },
  { routeName: "BranchList", icon: "storefront-outline", tone: "primary" },
  { routeName: "PricingSettings", icon: "calculator-outline", tone: "success" },
  { routeName: "ReceiptSettings", icon: "print-outline", tone: "aqua" },
  { routeName: "MessageSettings", icon: "logo-whatsapp", tone: "success" },
  { routeName: "Loyalty", icon: "gift-outline", tone: "warning" },
  { routeName: "Account", icon: "person-outline", tone: "neutral" },
];

export default function SettingsScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { application } = useDevice();
  const canOpenRoute = useCanOpenRoute();
  const languageOptions = LANGUAGES.map((language) => ({
    value: language,
    label: t(`settings.languages.${language}`),
  }));

  return (
    <ScreenContainer title={t("menu.settings")}>
      <BusinessProfileCard />
      <ListCard>
        {LINKS.filter(({ routeName }) => canOpenRoute(routeName)).map(
          ({ routeName, icon, tone }) => (
            <ListRow
              key={routeName}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`settings.links.${routeName}.title`)}
              subtitle={t(`settings.links.${routeName}.hint`)}
              onPress={() => navigation.navigate(routeName)}
            />
          ),
        )}
      </ListCard>
      <SegmentedControl
        label={t("settings.language")}
        hint={t("settings.languageHint")}
        options={languageOptions}
        value={i18n.language}
        onChange={setLanguage}
      />
      <Row justify="center">
        <Logo size={20} />
        <Text variant="caption" tone="secondary">
          {t("settings.version", { version: application.getVersion() })}
        </Text>
      </Row>
    </ScreenContainer>
  );
}
