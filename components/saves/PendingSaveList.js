import { useState } from "react";
import { useFollowUps, usePendingSaves } from "../../hooks/saves/usePendingSaves.js";
import FollowUpNotice from "./FollowUpNotice.js";
import PendingSaveCard from "./PendingSaveCard.js";
import PendingSaveSheet from "./PendingSaveSheet.js";

/** A card for each save and follow-up that needs the user's attention. Usually renders nothing. */
export default function PendingSaveList() {
  const saves = usePendingSaves().filter(({ status }) => status !== "sending");
  const followUps = useFollowUps();
  const [openSaveId, setOpenSaveId] = useState(null);
  const openSave = saves.find(({ saveId }) => saveId === openSaveId);

  return (
    <>
      {saves.map((save) => (
        <PendingSaveCard key={save.saveId} save={save} onPress={() => setOpenSaveId(save.saveId)} />
      ))}
      {followUps.map((followUp) => (
        <FollowUpNotice key={followUp.id} followUp={followUp} />
      ))}
      {openSave && <PendingSaveSheet save={openSave} onClose={() => setOpenSaveId(null)} />}
    </>
  );
}
