import { StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";
import Card from "../../../components/Card.js";
import Column from "../../../components/Column.js";
import DetailRow from "../../../components/DetailRow.js";
import Divider from "../../../components/Divider.js";
import HeroCard from "../../../components/HeroCard.js";
import Text from "../../../components/Text.js";
import { radii, spacing } from "../../../theme/index.js";
import { SEAL_SVG } from "./certificateSeal.js";

const SEAL_SIZE = 96;

/** The on-screen form of a certificate. `text` comes from createCertificateText. */
export default function CertificatePreview({ text }) {
  return (
    <Card style={styles.card}>
      <HeroCard style={styles.header}>
        <Text variant="label" tone="inverse" align="center">
          {text.organizerName}
        </Text>
        <Text role="heading" variant="title" tone="inverse" align="center">
          {text.heading}
        </Text>
      </HeroCard>
      <View aria-hidden style={styles.seal}>
        <SvgXml xml={SEAL_SVG} width={SEAL_SIZE} height={SEAL_SIZE} />
      </View>
      <Column gap={spacing.lg} style={styles.body}>
        <Column>
          <Text variant="caption" tone="secondary" align="center">
            {text.awardedTo}
          </Text>
          <Text variant="headline" tone="primary" align="center">
            {text.staffName}
          </Text>
          <Text variant="bodyStrong" align="center">
            {text.businessName}
          </Text>
        </Column>
        <Column gap={2}>
          <Text variant="caption" tone="secondary" align="center">
            {text.statement}
          </Text>
          <Text variant="section" align="center">
            {text.courseTitle}
          </Text>
        </Column>
        <Column gap={spacing.sm}>
          <Divider isDashed />
          {text.details.map(({ label, value }) => (
            <DetailRow key={label} label={label} value={value} />
          ))}
        </Column>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: 6 },
  header: { gap: 2, paddingTop: spacing.lg, paddingBottom: 52, borderRadius: radii.tile },
  seal: { alignSelf: "center", marginTop: -42 },
  body: { padding: 10 },
});
