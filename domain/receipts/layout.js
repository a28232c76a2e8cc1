import { sumBy } from "../collections.js";

const FIRST_WIDE_CODE_POINT = 0x2600;
const PLAIN_LINE = { text: "", value: "", align: "left", isBold: false, scale: 1 };
const VARIANT_STYLES = {
  body: {},
  strong: { isBold: true },
  title: { isBold: true, scale: 2 },
};

/** Emoji and CJK characters take two columns. */
function countColumns(text) {
  return sumBy([...text], (character) =>
    character.codePointAt(0) < FIRST_WIDE_CODE_POINT ? 1 : 2,
  );
}

/** Joins `parts` with `separator` into as few strings of `columnCount` columns as possible. */
function joinWithinColumns(parts, separator, columnCount) {
  const lines = parts.slice(0, 1);
  for (const part of parts.slice(1)) {
    const extendedLine = lines.at(-1) + separator + part;
    if (countColumns(extendedLine) <= columnCount) lines[lines.length - 1] = extendedLine;
    else lines.push(part);
  }
  return lines;
}

/** Breaks at spaces, and inside a word only when it is wider than `columnCount`. */
function wrapText(text, columnCount) {
  return text.split("\n").flatMap((paragraph) => {
    const words = paragraph
      .split(/[\s\x00-\x1F\x7F-\x9F]+/)
      .flatMap((word) => joinWithinColumns([...word], "", columnCount));
    return words.length > 0 ? joinWithinColumns(words, " ", columnCount) : [""];
  });
}

function layOutText(text, { variant, align }, columnCount) {
  const line = { ...PLAIN_LINE, ...VARIANT_STYLES[variant], align };
  return wrapText(text, columnCount / line.scale).map((part) => ({ ...line, text: part }));
}

function layOutRow(label, value, { isTotal }, columnCount) {
  const line = { ...PLAIN_LINE, isBold: isTotal };
  const labelLines = wrapText(label, columnCount).map((part) => ({ ...line, text: part }));
  const valueLines = wrapText(value, columnCount).map((part) => ({ ...line, value: part }));
  const sharedLine = { ...line, text: labelLines.at(-1).text, value: valueLines[0].value };
  if (countColumns(`${sharedLine.text} ${sharedLine.value}`) > columnCount) {
    return [...labelLines, ...valueLines];
  }
  return [...labelLines.slice(0, -1), sharedLine, ...valueLines.slice(1)];
}

/**
 * Returns `receipt` as lines of at most `columnCount` columns, without control characters. A line
 * is `{ qrContent }` or `{ text, value, align, isBold, scale }`, where `value` is right-aligned.
 * `convertText` maps text to the output's character set before it is measured.
 */
export function layOutReceipt(receipt, columnCount, convertText = String) {
  return receipt.blocks.flatMap((block) => {
    switch (block.type) {
      case "qrCode":
        return { qrContent: block.content };
      case "divider":
        return { ...PLAIN_LINE, text: "-".repeat(columnCount) };
      case "row":
        return layOutRow(convertText(block.label), convertText(block.value), block, columnCount);
      default:
        return layOutText(convertText(block.text), block, columnCount);
    }
  });
}
