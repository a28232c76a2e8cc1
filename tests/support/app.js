// Drives the whole app through its native screens. Labels are Indonesian unless `language` is set.
import { setImmediate } from "node:timers/promises";
import { createNavigationContainerRef } from "@react-navigation/native";
import {
  act,
  cleanupAsync,
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native";
import { disableNetwork } from "firebase/firestore";
import App from "../../App.js";
import { createFakeDevice } from "../../dev/fakes/createFakeDevice.js";
import { createSecondClient, createTestFirebase } from "./clients.js";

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

function listVisibleText() {
  const texts = screen
    .queryAllByText(/\S/)
    .map((element) => element.children.filter((child) => typeof child === "string").join(""));
  return texts.join(" | ");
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

/** Returns the queries of the open sheet, which covers every other control, or else of the screen. */
function getTopLayer() {
  const modal = screen
    .UNSAFE_queryAllByType("Modal")
    .findLast((element) => !isHiddenFromAccessibility(element));
  return modal ? within(modal) : screen;
}

/** Waits until `query(layer)` matches in the top layer, and fires an event on the last match. */
async function fireOnControl(query, description, ...eventArguments) {
  const queryControls = () => query(getTopLayer());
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
  return findLast(() => screen.queryAllByText(text), `text ${text}`);
}

export function findLabel(label) {
  return findLast(() => screen.queryAllByLabelText(label), `label ${label}`);
}

export async function expectText(text) {
  expect(await findText(text)).toBeTruthy();
}

export function expectNoText(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Waits for an enabled control with the accessibility label or text `label`, and presses it. */
export function press(label) {
  function queryControls(layer) {
    const labelledControls = layer
      .queryAllByLabelText(label)
      .filter((element) => findEnabledControl(element) === element);
    return labelledControls.length > 0
      ? labelledControls
      : layer.queryAllByText(label).filter(findEnabledControl);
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
    expect(screen.queryAllByText(label).length).toBe(0);
    tapImmediately(coveredLabel);
  });
}

export function pressTab(name) {
  return fireOnControl((layer) => layer.queryAllByRole("tab", { name }), `tab ${name}`, "press");
}

function fireOnField(label, ...eventArguments) {
  return fireOnControl(
    (layer) => layer.queryAllByLabelText(label),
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
