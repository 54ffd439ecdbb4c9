import { AccessibilityInfo, Appearance } from 'react-native';

const BROWSER_STYLES = [
  // The web stack gives covered screens `display: none`. FlashList then measures every row as zero
  // high and tries to render all of them.
  '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }',
  // Yoga's defaults, which CSS does not share for these elements.
  'svg { flex-shrink: 0; }',
  'input, textarea { min-width: 0; outline: none; scroll-margin-bottom: 64px; }',
  // The unit dropdown fills the frame behind its cover, as Android's does.
  'select { width: 100%; height: 100%; border: 0 !important; background: transparent !important; }',
  // react-native-web colors the thumb of a checked switch teal unless it gets a web-only prop.
  'div:has(+ input[role="switch"]) { background-color: #fff !important; }',
].join('\n');

/** A browser reaches a scroll view without controls by keyboard only if it has a tab index. */
function makeScrollViewsFocusable(): void {
  const markScrollViews = (root: Element): void => {
    // react-native-web names each class after its style property.
    for (const element of root.querySelectorAll<HTMLElement>(
      '[class*="r-WebkitOverflowScrolling"]',
    ))
      element.tabIndex = 0;
  };
  new MutationObserver((mutations) => {
    for (const { target, addedNodes } of mutations) {
      if (addedNodes.length > 0 && target instanceof Element) markScrollViews(target);
    }
  }).observe(document.body, { childList: true, subtree: true });
}

/** On a phone, a tap on a key above the keyboard does not blur the input. */
function keepFocusOnToolbarPress(): void {
  document.addEventListener(
    'mousedown',
    (event) => {
      if (event.target instanceof Element && event.target.closest('[role="toolbar"]'))
        event.preventDefault();
    },
    true,
  );
}

/** react-native-web takes any scroll for a drag, and so blurs an input that was scrolled into view. */
function keepFocusOnScroll(): void {
  // It reports the end of a scroll 100 ms after the last scroll event.
  const SCROLL_END_MS = 250;
  let lastScrollMs = -Infinity;
  document.addEventListener('scroll', () => (lastScrollMs = performance.now()), true);
  const { blur } = HTMLInputElement.prototype;
  HTMLInputElement.prototype.blur = function blurUnlessScrolling(): void {
    if (performance.now() - lastScrollMs > SCROLL_END_MS) blur.call(this);
  };
}

/** On a phone, KeyboardAwareScrollView scrolls the focused input clear of the fraction keys. */
function revealFocusedInputs(): void {
  document.addEventListener('focusin', ({ target }) => {
    if (target instanceof HTMLInputElement && target.inputMode === 'decimal')
      target.scrollIntoView({ block: 'nearest' });
  });
}

/** Makes the browser behave as a phone does, where the app depends on it. */
export function prepareBrowser(): void {
  // react-native-web has no setColorScheme. The preview has no native controls for it to recolor.
  Appearance.setColorScheme = () => undefined;
  // react-native-web always reports a screen reader, and has no sendAccessibilityEvent.
  AccessibilityInfo.isScreenReaderEnabled = () => Promise.resolve(false);
  AccessibilityInfo.sendAccessibilityEvent = () => undefined;

  const style = document.createElement('style');
  style.textContent = BROWSER_STYLES;
  document.head.append(style);
  makeScrollViewsFocusable();
  keepFocusOnToolbarPress();
  revealFocusedInputs();
  keepFocusOnScroll();
}
