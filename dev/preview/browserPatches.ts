import { TextInput } from 'react-native';

// react-native-safe-area-context measures the padding of an element that uses env(safe-area-*).
// Overriding that padding supplies a device's insets.
const PREVIEW_CSS = `
  div[style*='safe-area-inset-top'] { padding: 54px 0 28px !important; }
  @media (max-width: 375px) { div[style*='safe-area-inset-top'] { padding: 20px 0 0 !important; } }
  @media (min-width: 700px) { div[style*='safe-area-inset-top'] { padding: 24px 0 20px !important; } }
  * { scrollbar-width: none; }
  [role='img'], [role='img'] * { touch-action: pan-y !important; }
  input, textarea { outline: none; }
  textarea { field-sizing: content; }
  :root { color-scheme: light dark; -webkit-font-smoothing: antialiased; }
`;

// Without a GPU, Chromium omits the wrong part of a canvas that a sheet partly covers. A filter
// makes it draw the whole canvas.
const CANVAS_CSS = 'canvas { filter: blur(0.01px); }';

// react-native-web draws a Switch with a thin track and a teal thumb. This is the iOS shape.
const SWITCH_CSS = `
  div:has(> input[role='switch']) {
    width: 51px !important;
    height: 31px !important;
    > div:first-child { height: 100% !important; border-radius: 16px !important; }
    > div:nth-child(2) {
      width: 27px !important;
      height: 27px !important;
      inset: 2px !important;
      margin: 0 !important;
      background: white !important;
    }
    &:has(:disabled) { opacity: 0.4; }
    &:has(:checked) > div:nth-child(2) { left: 22px !important; }
  }
`;

/** To reveal a control, a browser also scrolls views that clip, which displaces an opening sheet. */
function resetClippedViewScroll({ target }: Event): void {
  if (target instanceof Element && getComputedStyle(target).overflow === 'hidden') {
    target.scrollTop = 0;
  }
}

export function applyBrowserPatches(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = PREVIEW_CSS + CANVAS_CSS + SWITCH_CSS;
  document.head.append(styleElement);

  // react-native-web has this function only under its deprecated name.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });

  document.addEventListener('scroll', resetClippedViewScroll, true);
}
