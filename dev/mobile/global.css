@tailwind base;
@tailwind components;
@tailwind utilities;

/* A phone draws no focus ring inside a field, and no permanent scroll bar. */
input,
textarea {
  outline: none;
}

/* Tailwind's base styles would override `placeholderTextColor`. */
input::placeholder,
textarea::placeholder {
  color: var(--placeholderTextColor);
}

* {
  scrollbar-width: none;
}

/* react-native-web ignores `thumbColor` while a Switch is on. */
div:has(+ input[role="switch"]) {
  background-color: white !important;
}
