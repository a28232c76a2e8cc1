import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { NavigationContext } from "@react-navigation/native";
import { fireEvent, render, screen, waitFor, within } from "@testing-library/react-native";
import { createRef } from "react";
import { I18nextProvider } from "react-i18next";
import { Modal } from "react-native";
import Button from "../../components/Button.js";
import PaginatedList from "../../components/PaginatedList.js";
import Sheet from "../../components/Sheet.js";
import TextInput from "../../components/TextInput.js";
import DateTimePicker from "../../device/DateTimePicker.js";
import { showToast } from "../../hooks/useToastStore.js";
import { i18n } from "../../locales/index.js";

jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null));

function TranslationProvider({ children }) {
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

test("a focused input stops selecting its text", () => {
  render(<TextInput aria-label="Berat" selectTextOnFocus />);

  fireEvent(screen.getByLabelText("Berat"), "focus");

  expect(screen.getByLabelText("Berat")).toHaveProp("selectTextOnFocus", false);
});

test("a toast appears above an open sheet", () => {
  showToast("Disalin");

  render(<Sheet title="Ekspor" />, { wrapper: TranslationProvider });

  expect(within(screen.UNSAFE_getByType(Modal)).getByText("Disalin")).toBeTruthy();
});

test("a field in a sheet takes the focus once its Modal is shown", () => {
  const inputRef = createRef();
  render(
    <Sheet title="Rak">
      <TextInput ref={inputRef} aria-label="Kode rak" autoFocus />
    </Sheet>,
    { wrapper: TranslationProvider },
  );
  expect(screen.getByLabelText("Kode rak")).toHaveProp("autoFocus", false);
  expect(inputRef.current.focus).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType(Modal), "show");

  expect(inputRef.current.focus).toHaveBeenCalledTimes(1);
});

describe("a drag on a sheet's handle", () => {
  function dragSheet(distance, sheetProps) {
    const onClose = jest.fn();
    render(<Sheet title="Rak" onClose={onClose} {...sheetProps} />, {
      wrapper: TranslationProvider,
    });
    const touch = {
      touchActive: true,
      currentTimeStamp: 1000,
      currentPageX: 0,
      currentPageY: distance,
      previousPageX: 0,
      previousPageY: 0,
    };
    const event = {
      touchHistory: {
        numberActiveTouches: 1,
        indexOfSingleActiveTouch: 0,
        mostRecentTimeStamp: 1000,
        touchBank: [touch],
      },
    };
    for (const eventName of ["responderGrant", "responderMove", "responderRelease"]) {
      fireEvent(screen.getByTestId("sheetHandle"), eventName, event);
    }
    return onClose;
  }

  test("closes it after 120 dp", () => {
    expect(dragSheet(120)).toHaveBeenCalledTimes(1);
  });

  test("leaves it open after 30 dp", () => {
    expect(dragSheet(30)).not.toHaveBeenCalled();
  });

  test("asks before discarding unsaved changes", () => {
    expect(dragSheet(120, { hasUnsavedChanges: true })).not.toHaveBeenCalled();
    expect(screen.getByText("Buang isian ini?")).toBeTruthy();
  });
});

test("a button ignores a tap just after its label changes, and accepts a later one", async () => {
  const onPress = jest.fn();
  render(<Button label="Tandai siap" onPress={onPress} />);
  screen.rerender(<Button label="Serahkan" onPress={onPress} />);

  fireEvent.press(screen.getByLabelText("Serahkan"));
  expect(onPress).not.toHaveBeenCalled();

  await waitFor(() => expect(screen.getByLabelText("Serahkan")).toBeEnabled());
  fireEvent.press(screen.getByLabelText("Serahkan"));
  expect(onPress).toHaveBeenCalledTimes(1);
});

describe("a sheet inside another", () => {
  function renderNestedSheets() {
    const closedTitles = [];
    render(
      <Sheet title="Pembayaran" onClose={() => closedTitles.push("Pembayaran")}>
        <Sheet title="Buka kasir" onClose={() => closedTitles.push("Buka kasir")} />
      </Sheet>,
      { wrapper: TranslationProvider },
    );
    return closedTitles;
  }

  test("shares its native Modal", () => {
    renderNestedSheets();

    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test("is the only one that the back button closes", () => {
    const closedTitles = renderNestedSheets();

    fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

    expect(closedTitles).toEqual(["Buka kasir"]);
  });
});

test("the date dialog keeps its props when its parent renders", () => {
  const createPicker = () => (
    <DateTimePicker mode="date" value={new Date()} onConfirm={jest.fn()} onClose={jest.fn()} />
  );
  render(createPicker(), { wrapper: TranslationProvider });

  screen.rerender(createPicker());

  const [[firstProps], [secondProps]] = NativeDateTimePicker.mock.calls;
  expect(secondProps).toEqual(firstProps);
});

test.each([
  [true, 1],
  [false, 0],
])("a list at its end, with isFocused %s, requests %i pages", (isFocused, expectedCount) => {
  const loadMore = jest.fn();
  render(
    <NavigationContext value={{ isFocused: () => isFocused }}>
      <PaginatedList testID="list" result={{ data: [], loadMore }} />
    </NavigationContext>,
    { wrapper: TranslationProvider },
  );
  loadMore.mockClear();

  fireEvent(screen.getByTestId("list"), "endReached");

  expect(loadMore).toHaveBeenCalledTimes(expectedCount);
});
