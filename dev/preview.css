/* Makes the browser draw and behave as a device does. */
body {
  user-select: none;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

input,
textarea,
[tabindex='-1'] {
  outline: none;
  text-rendering: geometricPrecision;
}

/* react-native-web draws a small Switch and ignores thumbColor while it is on. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  > div:nth-child(2) {
    top: 2px;
    width: 27px !important;
    height: 27px !important;
    margin-left: 2px !important;
    background-color: white !important;
  }

  &:has(:checked) > div:nth-child(2) {
    margin-left: -29px !important;
  }
}

[data-testid='simulated-keyboard'] {
  position: fixed;
  inset: auto 0 0;
  z-index: 100000;
  display: grid;
  place-items: center;
  height: 0;
  overflow: hidden;
  background: light-dark(#d1d4da, #2b2b2d);
  color: light-dark(#55555a, #aeaeb2);
  font: 15px Inter_500Medium;

  &::after {
    content: 'Keyboard';
  }
}

/* Chromium scrolls an `overflow: hidden` view to show a focused input. */
[data-testid='page-viewport'] {
  overflow: clip !important;
}

/* Reanimated's web build mounts an entering view hidden, and a hidden input ignores autoFocus. */
[aria-modal] input {
  visibility: visible;
}
