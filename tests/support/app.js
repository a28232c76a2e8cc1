// Drives the whole app through its native screens. Labels are Indonesian unless `language` is set.
import { setImmediate } from "node:timers/promises";
import { createNavigationContainerRef } from "@react-navigation/native";
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { disableNetwork } from "firebase/firestore";
import App from "../../App.js";
import { createFakeDevice } from "../../dev/fakes/createFakeDevice.js";
import { createSecondClient, createTestFirebase } from "./clients.js";
import {
  filterByLabel,
  filterByText,
  getTextContent,
  listVisibleElements,
} from "./visibleElements.js";

const RENDER_ERROR_SOURCES = ["row", "screen", "app"];
const renderedDevices = [];

/** Returns the error reports that `device` has received since the last call. */
export function takeErrorReports(device) {
  return device.errorReporter.sendReport.calls.splice(0);
}

// An error boundary would otherwise hide a row or screen that failed to render.
afterEach(() => {
  const reports = renderedDevices.splice(0).flatMap(takeErrorReports);
  expect(reports.filter(({ source }) => RENDER_ERROR_SOURCES.includes(source))).toEqual([]);
});

function queryText(text) {
  return filterByText(listVisibleElements(), text);
}

function listVisibleText() {
  return queryText(/\S/).map(getTextContent).join(" | ");
}

/** Waits until `query` matches, and returns the last match, which is in the topmost sheet. */
function findLast(query, description) {
  function getLastMatch() {
    const element = query().at(-1);
    if (!element) throw new Error(`Found no ${description}`);
    return element;
  }
  return waitFor(getLastMatch, {
    interval: 100,
    onTimeout: () => new Error(`Found no ${description}. Visible text: ${listVisibleText()}`),
  });
}

/** Returns the elements of the open sheet, which covers every other control, or else of the screen. */
function listTopLayerElements() {
  const elements = listVisibleElements();
  const modal = elements.findLast(({ type }) => type === "Modal");
  return modal ? listVisibleElements(modal) : elements;
}

/** Waits until `query(elements)` matches in the top layer, and fires an event on the last match. */
async function fireOnControl(query, description, ...eventArguments) {
  const queryControls = () => query(listTopLayerElements());
  let control = queryControls().at(-1);
  while (!control) {
    await findLast(queryControls, description);
    // A snapshot can replace or disable the control while that promise resolves.
    control = queryControls().at(-1);
  }
  fireEvent(control, ...eventArguments);
  // Lets the handler's microtasks, such as a form's validation, finish before the next step.
  await setImmediate();
}

function findEnabledControl(element) {
  for (let node = element; node; node = node.parent) {
    if (node.props.accessibilityState?.disabled) return null;
    if (node.props.onStartShouldSetResponder && node.props.onClick) return node;
  }
  return null;
}

/** Waits for visible `text`, a whole string or a RegExp. */
export function findText(text) {
  return findLast(() => queryText(text), `text ${text}`);
}

export function findLabel(label) {
  return findLast(() => filterByLabel(listVisibleElements(), label), `label ${label}`);
}

export async function expectText(text) {
  expect(await findText(text)).toBeTruthy();
}

export function expectNoText(text) {
  return waitFor(() => expect(queryText(text).length).toBe(0));
}

/** Waits for an enabled control with the accessibility label or text `label`, and presses it. */
export function press(label) {
  function queryControls(elements) {
    const labelledControls = filterByLabel(elements, label).filter(
      (element) => findEnabledControl(element) === element,
    );
    return labelledControls.length > 0
      ? labelledControls
      : filterByText(elements, label).filter(findEnabledControl);
  }
  return fireOnControl(queryControls, `enabled control ${label}`, "press");
}

/** The second tap of a double tap. Unlike `press`, it lands on a TapBlocker that covers `label`. */
export function tapImmediately(label) {
  const control = screen.getAllByLabelText(label).at(-1);
  fireEvent.press(screen.queryAllByTestId("tapBlocker").at(-1) ?? control);
}

/** Presses `label`, and taps the control `coveredLabel` at the moment that `label` disappears. */
export async function doubleTap(label, coveredLabel) {
  await press(label);
  await waitFor(() => {
    expect(queryText(label).length).toBe(0);
    tapImmediately(coveredLabel);
  });
}

export function pressTab(name) {
  const queryTabs = (elements) =>
    filterByLabel(elements, name).filter(({ props }) => props.role === "tab");
  return fireOnControl(queryTabs, `tab ${name}`, "press");
}

function fireOnField(label, ...eventArguments) {
  return fireOnControl(
    (elements) => filterByLabel(elements, label),
    `field ${label}`,
    ...eventArguments,
  );
}

export function setSwitch(label, isOn) {
  return fireOnField(label, "valueChange", isOn);
}

export function fill(label, text) {
  return fireOnField(label, "changeText", text);
}

/**
 * Starts the app on a new device, replacing a running one. `client` is the user to sign in, or null.
 * Returns `{ device, firebase, openRoute, setOnline, scanCode }`.
 */
export async function renderApp(
  client,
  { device = createFakeDevice(), language = "id", isOnline = true, address, navigationProps } = {},
) {
  await cleanupAsync();
  const { auth, firestore, functions, webBaseUrl } = client
    ? await createSecondClient(client, { address })
    : createTestFirebase({ address });
  const firebase = { auth, firestore, functions, webBaseUrl };
  const navigationRef = createNavigationContainerRef();

  async function setOnline(value) {
    if (!value) await disableNetwork(firestore);
    device.connectivity.setOnline(value);
  }

  async function openRoute(name, params) {
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
    act(() => navigationRef.navigate(name, params));
  }

  async function scanCode(text) {
    await waitFor(() => expect(device.camera.isScanning()).toBe(true));
    act(() => device.camera.emitScan(text));
  }

  renderedDevices.push(device);
  device.locale.getLanguageCode = () => language;
  await setOnline(isOnline);
  render(
    <App
      firebase={firebase}
      device={device}
      navigationProps={{ ...navigationProps, ref: navigationRef }}
    />,
  );
  return { device, firebase, openRoute, setOnline, scanCode };
}
