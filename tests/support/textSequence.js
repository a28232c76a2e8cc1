import { screen, waitFor } from "@testing-library/react-native";

/** Waits until `expectedTexts` follow each other on the screen. The first must be a string. */
export function expectTextSequence(...expectedTexts) {
  return waitFor(
    () => {
      const texts = screen.queryAllByText(/\w/).map((element) => element.children.join(""));
      expect(texts).toContain(expectedTexts[0]);
      const index = texts.indexOf(expectedTexts[0]);
      expect(texts.slice(index, index + expectedTexts.length)).toEqual(expectedTexts);
    },
    { interval: 100 },
  );
}
