/* react-native-web ignores thumbColor while a switch is on. */
div:has(> input[role="switch"]:checked) > div:nth-child(2) {
  background-color: #f4efe6 !important;
}
