import {createContext} from 'react';

/** Holds the page still under a finger on the map. On iOS a ScrollView ignores a child's responder. */
export const ScrollLock = createContext<((locked: boolean) => void) | null>(null);
