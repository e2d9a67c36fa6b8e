import { createStore } from 'zustand/vanilla';

import type { KeyboardObserver } from '../../src/services/keyboardObserver';

/** The heights of an iPhone's portrait keyboard and of an iPad's landscape keyboard. */
const PORTRAIT_KEYBOARD_HEIGHT = 336;
const LANDSCAPE_KEYBOARD_FRACTION = 0.5;

function isTextInput(target: EventTarget | null): boolean {
  return target instanceof Element && target.matches('textarea, input:not([type=checkbox])');
}

/** On a device, a tap on a button leaves the focus in the text input. */
function preventInputBlur(event: MouseEvent): void {
  if (isTextInput(document.activeElement) && !isTextInput(event.target)) {
    event.preventDefault();
  }
}

function getSimulatedHeight(): number {
  if (!isTextInput(document.activeElement)) {
    return 0;
  }
  return window.innerWidth > window.innerHeight
    ? window.innerHeight * LANDSCAPE_KEYBOARD_FRACTION
    : PORTRAIT_KEYBOARD_HEIGHT;
}

/** With `keyboard=simulated`, a panel covers the bottom of the window while a text input has focus. */
export function createPreviewKeyboardObserver(parameters: URLSearchParams): KeyboardObserver {
  window.addEventListener('mousedown', preventInputBlur);
  const heightStore = createStore(() => 0);
  if (parameters.get('keyboard') === 'simulated') {
    const panel = document.body.appendChild(document.createElement('div'));
    panel.dataset.testid = 'simulated-keyboard';
    heightStore.subscribe((height) => panel.style.setProperty('height', `${height}px`));
    for (const eventName of ['focusin', 'focusout', 'resize']) {
      // activeElement is updated only after focusout has been dispatched.
      window.addEventListener(eventName, () => setTimeout(() => heightStore.setState(getSimulatedHeight())));
    }
  }
  return { getHeight: heightStore.getState, addListener: heightStore.subscribe };
}
