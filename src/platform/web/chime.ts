import sound from '../../assets/sounds/chime.wav?url';

export function chime(): void {
  // Browsers refuse both, loudly, until the page has been touched.
  if (!navigator.userActivation.hasBeenActive) return;
  if ('vibrate' in navigator) navigator.vibrate(400);
  // What the chime announces is on the screen too, so a muted page loses nothing.
  new Audio(sound).play().catch(() => {});
}
