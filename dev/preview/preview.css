/* In a desktop window, the app and its sheets keep the width of a phone. */
@media (min-width: 600px) {
  html {
    background: #dedcd3;
  }

  body {
    width: 390px;
    margin: 0 auto !important;
    transform: translateZ(0);
  }
}

/* react-native-web ignores `thumbColor` on a switch that is on. */
div:has(+ input[role="switch"]) {
  background-color: #ffffff !important;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}
