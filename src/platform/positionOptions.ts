/** Exact enough to find a door, and quick to give up so that the address can be typed instead. */
export const POSITION_OPTIONS = {enableHighAccuracy: true, timeout: 15_000, maximumAge: 60_000};
