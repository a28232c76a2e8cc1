import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/Banner.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import ErrorText from "../../../components/ErrorText.js";
import ListCard from "../../../components/ListCard.js";
import ProgressBar from "../../../components/ProgressBar.js";
import ScreenContainer from "../../../components/ScreenContainer.js";
import SuccessHeader from "../../../components/SuccessHeader.js";
import Text from "../../../components/Text.js";
import { useBlockTapsOnChange } from "../../../hooks/useDoubleTapGuard.js";
import { useIsOnline } from "../../../hooks/useIsOnline.js";
import { useSession } from "../../../hooks/useSession.js";
import { useSharing } from "../../../hooks/useSharing.js";
import WorkbookFileRow from "./WorkbookFileRow.js";

/** Shows the progress of `workbookExport`, and shares each file once it is built. */
export default function WorkbookFiles({ workbookExport }) {
  const { t } = useTranslation();
  const { input, parts, files, isRunning, error, resumeExport, resetExport } = workbookExport;
  const { business, getBranch } = useSession();
  const { shareWorkbook } = useSharing();
  const isOnline = useIsOnline();
  const [openedIndexes, setOpenedIndexes] = useState([]);
  const isFinished = !isRunning && !error;
  const isSplit = parts?.length > 1;
  const branchName = getBranch(input.branchId)?.name ?? t("common.allBranches");
  useBlockTapsOnChange(isRunning);

  async function shareFile(index) {
    const { range } = parts[index];
    const contentText = range
      ? `${branchName} ${range.firstDate} ${range.lastDate}`
      : t("workbook.sheets.customers");
    await shareWorkbook({ title: `${business.name} ${contentText}`, base64: files[index] });
    setOpenedIndexes((indexes) => [...indexes, index]);
  }

  function getFileStatus(index) {
    if (index < files.length) return openedIndexes.includes(index) ? "opened" : "ready";
    return isRunning && index === files.length ? "building" : "waiting";
  }

  return (
    <ScreenContainer
      title={t("workbook.title")}
      footer={
        <>
          <ErrorText error={error} />
          {error && (
            <Button label={t("common.retry")} disabled={!isOnline} onPress={resumeExport} />
          )}
          {isFinished && !isSplit && (
            <Button icon="share-outline" label={t("common.share")} onPress={() => shareFile(0)} />
          )}
          <Button
            variant={isRunning ? "dangerTonal" : "tonal"}
            label={isRunning ? t("exports.cancel") : t("workbook.changeRange")}
            onPress={resetExport}
          />
        </>
      }
    >
      {isFinished ? (
        <SuccessHeader title={t("workbook.finished")} message={branchName} />
      ) : (
        <Card>
          <Text role="heading" variant="section">
            {error ? t("workbook.stopped") : t("exports.preparing")}
          </Text>
          <Text tone="secondary">
            {parts
              ? t("workbook.progress", { fileCount: files.length, totalCount: parts.length })
              : t("exports.counting")}
          </Text>
          <ProgressBar
            value={files.length}
            max={parts?.length ?? 0}
            label={t("exports.preparing")}
          />
        </Card>
      )}
      {isSplit && <Banner message={t("workbook.splitHint", { fileCount: parts.length })} />}
      {parts && (
        <ListCard>
          {parts.map((part, index) => (
            <WorkbookFileRow
              key={index}
              part={part}
              status={getFileStatus(index)}
              onShare={() => shareFile(index)}
            />
          ))}
        </ListCard>
      )}
    </ScreenContainer>
  );
}
