import { waitFor } from "@testing-library/react-native";
import { useTapBlockStore } from "../../hooks/useDoubleTapGuard.js";

let setStateSpy;

afterEach(() => {
  setStateSpy?.mockRestore();
  useTapBlockStore.setState({ isBlocking: false });
});

/**
 * Waits until taps are unblocked, and makes the next block last until the test ends. On a busy
 * machine, a block can otherwise expire before the test observes it.
 */
export async function holdNextTapBlock() {
  const { setState } = useTapBlockStore;
  await waitFor(() => {
    expect(useTapBlockStore.getState().isBlocking).toBe(false);
    setStateSpy = jest.spyOn(useTapBlockStore, "setState").mockImplementation((state) => {
      if (state.isBlocking) setState(state);
    });
  });
}
