import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import App from '../App';
import type {Platform} from '../src/platform/types';
import {usePreferences} from '../src/store/preferences';
import './page.css';

usePreferences.subscribe(({language}) => (document.documentElement.lang = language));

// A script that failed to load, offline or after a new release, stays failed until a reload.
addEventListener('vite:preloadError', () => {
  const reload = () => navigator.onLine && location.reload();
  addEventListener('online', reload);
  addEventListener('click', reload, {capture: true});
});

export function renderPage(content: ReactNode): void {
  const root = document.getElementById('root');
  if (!root) throw new Error('The page has no #root.');
  createRoot(root).render(content);
}

export const mount = (platform: Platform): void => renderPage(<App platform={platform} />);
