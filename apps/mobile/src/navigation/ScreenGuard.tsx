import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { CrashNotice } from '../common/CrashNotice';
import { useRouter } from './routes';

/** A screen that fails to draw leaves a way back. */
export function ScreenGuard({ children }: { children: ReactNode }): ReactElement {
  const router = useRouter();
  const queryClient = useQueryClient();
  const goBack = (): void => (router.canGoBack() ? router.goBack() : router.navigate('Projects'));
  return (
    <ErrorBoundary
      // A screen that cannot draw its cached data never gets as far as fetching better.
      onReset={() => queryClient.removeQueries({ type: 'inactive' })}
      fallbackRender={(props) => <CrashNotice {...props} onBack={goBack} />}
    >
      {children}
    </ErrorBoundary>
  );
}
