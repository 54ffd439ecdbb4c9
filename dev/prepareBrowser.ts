import { Appearance } from 'react-native';

/** Makes the browser behave as a phone does, where the app depends on it. */
export function prepareBrowser(): void {
  // react-native-web has no setColorScheme. The preview has no native controls for it to recolour.
  Appearance.setColorScheme = () => undefined;

  // The web stack gives covered screens `display: none`. FlashList then measures every row as zero
  // high and tries to render all of them.
  const style = document.createElement('style');
  style.textContent =
    '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}
