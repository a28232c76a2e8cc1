import AsyncStorage from "@react-native-async-storage/async-storage";

/** Discards the persisted `store`'s state in memory and reads it from storage, as a restart does. */
export async function reloadStore(store) {
  const { name } = store.persist.getOptions();
  const storedJson = await AsyncStorage.getItem(name);
  store.setState(store.getInitialState(), true);
  await AsyncStorage.setItem(name, storedJson);
  await store.persist.rehydrate();
}
