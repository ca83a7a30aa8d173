:root {
  --inset-top: 50px;
  --inset-bottom: 28px;
  -webkit-font-smoothing: antialiased;
}

/* A short window stands for a small Android phone, which has no notch and no home indicator. */
@media (max-height: 700px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 0px;
  }
}

body {
  background: var(--background);
  color: var(--text);
  font:
    15px/1.4 Inter_400Regular,
    system-ui,
    sans-serif;
}

/* Phones draw scroll indicators over the content. */
#root * {
  scrollbar-width: none;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the element that measures them. */
body > div[style*="safe-area-inset"] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role="switch"]) {
  background-color: var(--onInverse) !important;
}
