@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('./fonts/PlusJakartaSans-Medium.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url('./fonts/PlusJakartaSans-SemiBold.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('./fonts/PlusJakartaSans-Bold.woff2') format('woff2');
  font-display: swap;
}

html {
  --page: #f5f7fa;
  --focus: #2b6cb0;
  color-scheme: light dark;
  background: var(--page);
  font-synthesis: none;
  text-rendering: geometricprecision;
  -webkit-font-smoothing: antialiased;
}

@media (prefers-color-scheme: dark) {
  html {
    --page: #0b1220;
    --focus: #7cc0f2;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* Screens scroll inside themselves, as they do on a phone. */
body {
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* The navigator hides a covered screen so that going back would lay it all out again. */
@supports (content-visibility: hidden) {
  #root [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    content-visibility: hidden;
  }
}

/* A text field draws its own ring, around its whole box. */
body :focus-visible:not(input, textarea) {
  outline: 2px solid var(--focus);
  outline-offset: 2px;
}

body :is(input, textarea) {
  outline-style: none;
}
