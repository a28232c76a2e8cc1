// Testing Library's queries also visit the hidden screens of the stack, and then inspect every
// ancestor of each match. With the whole app mounted, that takes a fifth of a test's time.
import { getDefaultNormalizer, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

const normalizeText = getDefaultNormalizer();

function isHidden(props) {
  return (
    props["aria-hidden"] ||
    props.accessibilityElementsHidden ||
    props.importantForAccessibility === "no-hide-descendants" ||
    StyleSheet.flatten(props.style)?.display === "none"
  );
}

/** Returns the host elements under `root` that a screen reader can reach, in tree order. */
export function listVisibleElements(root = screen.UNSAFE_root) {
  const elements = [];
  function visitElement(element) {
    if (typeof element === "string") return;
    if (typeof element.type === "string") {
      if (isHidden(element.props)) return;
      elements.push(element);
    }
    element.children.forEach(visitElement);
  }
  visitElement(root);
  return elements;
}

export function getTextContent(element) {
  return typeof element === "string" ? element : element.children.map(getTextContent).join("");
}

/** `matcher` is a whole string or a RegExp. */
function matchesText(text, matcher) {
  if (!text) return false;
  return typeof matcher === "string"
    ? normalizeText(text) === normalizeText(matcher)
    : matcher.test(normalizeText(text));
}

export function filterByText(elements, matcher) {
  return elements.filter(
    (element) => element.type === "Text" && matchesText(getTextContent(element), matcher),
  );
}

export function filterByLabel(elements, matcher) {
  return elements.filter(({ props }) =>
    matchesText(props["aria-label"] ?? props.accessibilityLabel, matcher),
  );
}
