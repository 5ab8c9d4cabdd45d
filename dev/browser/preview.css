/* react-native-web ignores thumbColor while a switch is on. */
div:has(> input[role="switch"]:checked) > div:nth-child(2) {
  background-color: #f4efe6 !important;
}

/* html2canvas finds a font's baseline with an inline image, which Tailwind's reset makes a block. */
body > div > img {
  display: inline;
}

/*
 * A covered screen keeps its layout, as on a phone. With `display: none` its rows measure zero, and
 * FlashList mounts every one of them.
 */
div[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
