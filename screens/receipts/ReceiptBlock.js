import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import DetailRow from "../../components/DetailRow.js";
import Divider from "../../components/Divider.js";
import QrCode from "../../components/QrCode.js";
import Text from "../../components/Text.js";
import { radii, spacing, tones } from "../../theme/index.js";

const TEXT_PROPS = {
  body: { variant: "caption", tone: "secondary" },
  strong: { variant: "bodyStrong" },
  title: { variant: "title" },
};

export default function ReceiptBlock({ block }) {
  const { t } = useTranslation();
  switch (block.type) {
    case "qrCode":
      return (
        <View style={styles.spaced}>
          <QrCode value={block.content} size={104} label={t("receipts.qrCode")} />
        </View>
      );
    case "divider":
      return (
        <View style={styles.spaced}>
          <Divider isDashed />
        </View>
      );
    case "row": {
      const { label, value, isTotal, tone } = block;
      return (
        <View style={tone && [styles.highlight, { backgroundColor: tones[tone].tint }]}>
          <DetailRow label={label} value={value} isTotal={isTotal} valueTone={tone ?? "default"} />
        </View>
      );
    }
    default:
      return (
        <Text align={block.align} {...TEXT_PROPS[block.variant]}>
          {block.text}
        </Text>
      );
  }
}

const styles = StyleSheet.create({
  spaced: { alignItems: "center", paddingVertical: 6 },
  highlight: {
    marginHorizontal: -spacing.sm,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
    borderRadius: radii.tile,
  },
});
