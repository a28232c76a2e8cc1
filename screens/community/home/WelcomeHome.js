import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../../../components/Button.js";
import HeroCard from "../../../components/HeroCard.js";
import Illustration from "../../../components/Illustration.js";
import ListCard from "../../../components/ListCard.js";
import ListRow from "../../../components/ListRow.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import Text from "../../../components/Text.js";

const BENEFITS = [
  { name: "dues", illustration: "calendar" },
  { name: "proofs", illustration: "receipt" },
  { name: "cashBook", illustration: "wallet" },
  { name: "announcements", illustration: "megaphone" },
];

export default function WelcomeHome() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScreenContainer title={t("tabs.Community")}>
      <HeroCard>
        <Text role="heading" variant="title" tone="inverse">
          {t("community.welcome.title")}
        </Text>
        <Text tone="inverse">{t("community.welcome.hint")}</Text>
        <Button
          variant="inverse"
          icon="qr-code-outline"
          label={t("community.join.open")}
          onPress={() => navigation.navigate("CommunityJoin")}
        />
      </HeroCard>
      <Button
        variant="outline"
        icon="add"
        label={t("community.form.create")}
        onPress={() => navigation.navigate("CommunityCreate")}
      />
      <ListCard>
        {BENEFITS.map(({ name, illustration }) => (
          <ListRow
            key={name}
            leading={<Illustration name={illustration} />}
            title={t(`community.welcome.benefits.${name}.title`)}
            subtitle={t(`community.welcome.benefits.${name}.hint`)}
          />
        ))}
      </ListCard>
    </ScreenContainer>
  );
}
