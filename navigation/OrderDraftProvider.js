import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useState } from "react";
import { OrderDraftStore } from "../data/orders/OrderDraftStore.js";
import { OrderDraftContext } from "../hooks/orders/useOrderDraftStore.js";
import { useDevice } from "../hooks/useDevice.js";
import { useErrorReporter } from "../hooks/useErrorReporter.js";
import StartupScreen from "../screens/account/startup/StartupScreen.js";

/** Loads the order drafts before `children`, whose first route depends on them. */
export default function OrderDraftProvider({ keepsDrafts, children }) {
  const { files } = useDevice();
  const reportError = useErrorReporter();
  const [store] = useState(() => new OrderDraftStore({ storage: AsyncStorage, files }));
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    store
      .load()
      .catch((error) => reportError(error, { source: "app", sourceName: "loadOrderDrafts" }))
      .then(() => setIsLoaded(true));
  }, [store, reportError]);

  useEffect(() => {
    if (isLoaded && !keepsDrafts) store.clearDrafts();
  }, [store, isLoaded, keepsDrafts]);

  if (!isLoaded) return <StartupScreen />;
  return <OrderDraftContext value={store}>{children}</OrderDraftContext>;
}
