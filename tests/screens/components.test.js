import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { fireEvent, render, screen, within } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { Modal } from "react-native";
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
