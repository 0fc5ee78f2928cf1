import type {Platform} from './types';

let current: Platform | undefined;

export function providePlatform(handedIn: Platform): void {
  current = handedIn;
}

/** The platform that the entry handed to `App`. */
export function platform(): Platform {
  if (!current) throw new Error('The platform is read before App has been given one.');
  return current;
}
