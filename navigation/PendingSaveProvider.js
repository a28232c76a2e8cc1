import AsyncStorage from "@react-native-async-storage/async-storage";
import { useState } from "react";
import { PendingSaveStore } from "../data/saves/PendingSaveStore.js";
import { PendingSaveContext } from "../hooks/saves/usePendingSaves.js";
import { useDevice } from "../hooks/useDevice.js";

/** One store serves every user of the device, because a request can outlast a sign-out. */
export default function PendingSaveProvider({ children }) {
  const { files } = useDevice();
  const [store] = useState(() => new PendingSaveStore({ storage: AsyncStorage, files }));
  return <PendingSaveContext value={store}>{children}</PendingSaveContext>;
}
