import './page.css';

import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import type { Runtime } from '../src/runtime';

export function mountApp(runtime: Runtime): void {
  createRoot(document.getElementById('root') as HTMLElement).render(<App runtime={runtime} />);
}
