/** The preview's simulated status bar is at least this tall. It holds the dev menu's button. */
export const MIN_STATUS_BAR_HEIGHT = 24;

const STYLES = `
/* native-stack hides a covered screen with display: none, and a FlashList without a size renders every row. */
[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }

/* A phone detaches a hidden tab. A browser would restyle and paint it below the visible one. */
[style*="z-index: -1"] > [aria-hidden="true"] { content-visibility: hidden; pointer-events: auto; }

/* A phone's safe areas. react-native-safe-area-context measures the padding of this element. */
[style*="safe-area-inset-top"] { padding-top: ${MIN_STATUS_BAR_HEIGHT}px !important; }
@media (min-height: 700px) {
  [style*="safe-area-inset-top"] { padding-top: 47px !important; padding-bottom: 26px !important; }
}

/* A phone's text inputs: no focus ring, and a multiline input grows with its text. */
input, textarea { outline: none; min-width: 0; }
textarea { field-sizing: content; }

/* A phone scrolls from a view with a horizontal gesture. Gesture Handler stops that in a browser. */
[role="radiogroup"] { touch-action: pan-y !important; }

* { scrollbar-width: none; -webkit-tap-highlight-color: transparent; }

@media (min-width: 600px) {
  body { background: #6b7178; }
  #root { width: 390px; margin: 0 auto; overflow: hidden; }
}
`;

/** Makes the browser preview lay out as a phone does. */
export function applyBrowserStyles(): void {
  const style = document.createElement('style');
  style.textContent = STYLES;
  document.head.append(style);
}
