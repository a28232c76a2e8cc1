import { useState } from "react";
import { useTranslation } from "react-i18next";
import BranchPicker from "../../components/BranchPicker.js";
import Button from "../../components/Button.js";
import Column from "../../components/Column.js";
import PaginatedList from "../../components/PaginatedList.js";
import Row from "../../components/Row.js";
import ScreenContainer from "../../components/ScreenContainer.js";
import SegmentedControl from "../../components/SegmentedControl.js";
import { useTransferList } from "../../hooks/transfers/useTransfers.js";
import { useSession } from "../../hooks/useSession.js";
import PendingTransferSummary from "./PendingTransferSummary.js";
import ReceiveAllSheet from "./ReceiveAllSheet.js";
import TransferCard from "./TransferCard.js";
import TransferEmptyState from "./TransferEmptyState.js";

const DIRECTIONS = ["incoming", "outgoing"];

export default function TransferListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { branches, selectedBranchId: branchId } = useSession();
  const selectedDirection = route.params?.direction ?? "incoming";
  // A copy, so that a transfer sent while the sheet is open is not received unseen.
  const [transfersToReceive, setTransfersToReceive] = useState(null);
  // Across all branches, both directions list the same transfers.
  const direction = branchId ? selectedDirection : "incoming";
  const filter = { direction, branchId };
  const transfers = useTransferList(filter);
  const pendingTransfers = transfers.data?.filter(({ status }) => status === "sent") ?? [];
  const hasDestination = branches.length > 1;
  const directionOptions = DIRECTIONS.map((value) => ({
    value,
    label: t(`transfers.directions.${value}`),
  }));

  return (
    <ScreenContainer
      title={t("transfers.title")}
      isScrollable={false}
      toolbar={
        hasDestination && (
          <Row>
            <BranchPicker allowsAll />
            {branchId && (
              <Column fill>
                <SegmentedControl
                  options={directionOptions}
                  value={direction}
                  onChange={(value) => navigation.setParams({ direction: value })}
                />
              </Column>
            )}
          </Row>
        )
      }
      footer={
        hasDestination && (
          <Button
            icon="scan"
            label={t("transfers.scanAndSend")}
            onPress={() => navigation.navigate("TransferBatch")}
          />
        )
      }
    >
      <PaginatedList
        result={transfers}
        header={
          pendingTransfers.length > 0 && (
            <PendingTransferSummary
              filter={filter}
              count={pendingTransfers.length}
              onReceiveAll={() => setTransfersToReceive(pendingTransfers)}
            />
          )
        }
        skeletonHeights={[100, 128, 128]}
        emptyState={<TransferEmptyState />}
        renderItem={({ item }) => <TransferCard transfer={item} direction={direction} />}
      />
      {transfersToReceive && (
        <ReceiveAllSheet
          transfers={transfersToReceive}
          onClose={() => setTransfersToReceive(null)}
        />
      )}
    </ScreenContainer>
  );
}
