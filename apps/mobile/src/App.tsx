import { AppFrame, DialogProvider, ToastProvider } from '@shopbell/design';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SessionContext } from './auth/session';
import { CrashNotice } from './common/CrashNotice';
import { UpdateStrip } from './common/UpdateStrip';
import { Navigation } from './navigation/Navigation';
import { PagerContext } from './notifications/pager';
import { RepliesContext } from './replies/replies';
import type { Runtime } from './runtime';
import { SignInScreen } from './screens/SignInScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';
import { AccountContext, CapabilitiesContext } from './state/contexts';
import { useUser } from './state/queries';

interface AppProps {
  runtime: Runtime;
}

function SignedIn({ runtime }: AppProps): ReactElement {
  return useUser().displayName ? <Navigation links={runtime.links} /> : <WelcomeScreen />;
}

function Gate({ runtime }: AppProps): ReactElement | null {
  const { isRestored, serverUrl, shift, expiredEmail } = useStore(runtime.session.state);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => void runtime.ready.catch(showBoundary), [runtime, showBoundary]);

  if (!isRestored) return null;
  if (!shift) return <SignInScreen serverUrl={serverUrl} expiredEmail={expiredEmail} />;
  return (
    <AccountContext value={shift.account}>
      <QueryClientProvider client={shift.account.queryClient}>
        <RepliesContext value={shift.replies}>
          <PagerContext value={shift.pager}>
            <DialogProvider>
              <SignedIn runtime={runtime} />
            </DialogProvider>
          </PagerContext>
        </RepliesContext>
      </QueryClientProvider>
    </AccountContext>
  );
}

export function App({ runtime }: AppProps): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <CapabilitiesContext value={runtime.capabilities}>
        <SessionContext value={runtime.session}>
          <AppFrame>
            <UpdateStrip />
            <ToastProvider>
              <ErrorBoundary FallbackComponent={CrashNotice}>
                <Gate runtime={runtime} />
              </ErrorBoundary>
            </ToastProvider>
          </AppFrame>
        </SessionContext>
      </CapabilitiesContext>
    </SafeAreaProvider>
  );
}
