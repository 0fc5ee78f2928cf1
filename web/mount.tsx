import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import App from '../App';
import type {Platform} from '../src/platform/types';
import './page.css';

export function renderPage(content: ReactNode): void {
  const root = document.getElementById('root');
  if (!root) throw new Error('The page has no #root.');
  createRoot(root).render(content);
}

export const mount = (platform: Platform): void => renderPage(<App platform={platform} />);
