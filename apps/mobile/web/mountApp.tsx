import './page.css';

import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import type { Runtime } from '../src/runtime';

export function mountApp(runtime: Runtime): void {
  // Loaded now, the fonts are there for the first layout, which saves doing it twice.
  document.fonts.forEach((font) => void font.load().catch(() => {}));
  createRoot(document.getElementById('root') as HTMLElement).render(<App runtime={runtime} />);
}
