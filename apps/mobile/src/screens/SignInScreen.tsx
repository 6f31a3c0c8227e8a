import { Button } from '@shopbell/design';
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';

import { CodeStep } from '../auth/CodeStep';
import { EmailStep } from '../auth/EmailStep';
import { ServerStep } from '../auth/ServerStep';
import { useCapabilities } from '../state/contexts';

interface SignInScreenProps {
  serverUrl: string | undefined;
  expiredEmail: string | undefined;
}

export function SignInScreen({ serverUrl, expiredEmail }: SignInScreenProps): ReactElement {
  const canChooseServer = useCapabilities().serverUrl === undefined;
  const [step, setStep] = useState<'server' | 'email' | 'code'>('email');
  const [email, setEmail] = useState(expiredEmail ?? '');

  useEffect(() => {
    if (Platform.OS !== 'android' || step === 'email') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep('email');
      return true;
    });
    return () => listener.remove();
  }, [step]);

  function awaitCode(address: string): void {
    setEmail(address);
    setStep('code');
  }

  if (step === 'server' || !serverUrl) {
    return <ServerStep current={serverUrl} onChosen={() => setStep('email')} />;
  }
  if (step === 'code') return <CodeStep email={email} onBack={() => setStep('email')} />;
  return (
    <EmailStep email={email} hasExpired={expiredEmail !== undefined} onCodeSent={awaitCode}>
      {canChooseServer && (
        <Button
          kind="bare"
          compact
          label={`Change server (${serverUrl.replace('https://', '')})`}
          onPress={() => setStep('server')}
        />
      )}
    </EmailStep>
  );
}
