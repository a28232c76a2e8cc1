import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../../components/Card.js";
import Column from "../../../components/Column.js";
import Illustration from "../../../components/Illustration.js";
import ProgressBar from "../../../components/ProgressBar.js";
import Text from "../../../components/Text.js";
import { spacing } from "../../../theme/index.js";
import { formatSourceName } from "../importDisplay.js";

export default function RunningCard({ importRecord, isPending }) {
  const { t } = useTranslation();
  const { status, nextChunkIndex, chunkCount } = importRecord;
  const percent = Math.floor((100 * nextChunkIndex) / chunkCount);
  const progressText = `${formatSourceName(t, importRecord)} · ${percent}%`;
  const activity = isPending ? "running" : "paused";

  return (
    <Card style={styles.card}>
      <Column align="center" gap={spacing.sm}>
        <Illustration name="spreadsheet" size={88} />
        <Text role="heading" variant="section" align="center">
          {t(`imports.progress.${activity}.${status}`)}
        </Text>
        <Text tone="secondary" align="center">
          {progressText}
        </Text>
      </Column>
      <ProgressBar
        value={nextChunkIndex}
        max={chunkCount}
        tone={isPending ? "primary" : "warning"}
        label={progressText}
      />
      <Text variant="caption" tone="secondary" align="center">
        {t(`imports.progress.${activity}.hint`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.lg },
});
