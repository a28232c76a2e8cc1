/* A browser gives an input a minimum width and a focus ring, which a phone does not. */
input,
textarea {
  min-width: 0;
  outline: none;
}

/* A Modal moves the focus to its first control, which is the sheet's backdrop. */
[data-testid="sheetBackdrop"] {
  outline: none;
}

/* A browser would end the drag to select text or scroll. */
[data-testid="sheetHandle"] {
  user-select: none;
  touch-action: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role="switch"]) {
  background-color: white !important;
}
