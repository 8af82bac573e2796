import { TextInput } from 'react-native';

// react-native-safe-area-context measures the padding of an element that uses env(safe-area-*).
// Overriding that padding supplies a device's insets.
const PREVIEW_CSS = `
  div[style*='safe-area-inset-top'] { padding: 54px 0 28px !important; }
  @media (max-width: 375px) { div[style*='safe-area-inset-top'] { padding: 20px 0 0 !important; } }
  @media (min-width: 700px) { div[style*='safe-area-inset-top'] { padding: 24px 0 20px !important; } }
  * { scrollbar-width: none; }
  input, textarea { outline: none; }
  :root { color-scheme: light dark; -webkit-font-smoothing: antialiased; }
`;

export function applyBrowserPatches(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = PREVIEW_CSS;
  document.head.append(styleElement);

  // BottomSheetTextInput calls this on blur, and react-native-web does not implement it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
}
