import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';

import { PageFrame } from './PageFrame';
import { Playground } from './Playground';
import { queryClient } from './serverData';

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={queryClient}>
    <PageFrame>
      <Playground />
    </PageFrame>
  </QueryClientProvider>,
);
