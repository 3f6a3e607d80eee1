/* react-native-web ignores thumbColor while a switch is on. The phones apply it in both states. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
