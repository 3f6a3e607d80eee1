/* Draws a Switch as the phones do. react-native-web ignores thumbColor while it is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
  clip-path: circle(40%);
}

div:has(+ div + input[role='switch']) {
  height: 100% !important;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* Dragging the map selects no text, as on a phone. */
#root {
  user-select: none;
}
