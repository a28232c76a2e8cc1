// Assertions on the order of the visible texts. Each checks one rendered state as a whole.
import { screen, waitFor } from "@testing-library/react-native";

const WAIT_OPTIONS = { interval: 100 };

function listTexts(pattern) {
  return screen.queryAllByText(pattern).map((element) => element.children.join(""));
}

/** Waits until `expectedTexts` follow each other on the screen. The first must be a string. */
export function expectTextSequence(...expectedTexts) {
  return waitFor(() => {
    const texts = listTexts(/\w/);
    expect(texts).toContain(expectedTexts[0]);
    const index = texts.indexOf(expectedTexts[0]);
    expect(texts.slice(index, index + expectedTexts.length)).toEqual(expectedTexts);
  }, WAIT_OPTIONS);
}

/** Waits until the matches of `pattern` in the visible texts are exactly `expectedMatches`. */
export function expectMatchingTexts(pattern, expectedMatches) {
  return waitFor(() => {
    expect(listTexts(pattern).map((text) => text.match(pattern)[0])).toEqual(expectedMatches);
  }, WAIT_OPTIONS);
}
