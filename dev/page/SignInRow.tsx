import { Line, MIN_TARGET, radius, Text, themedStyles, tint, Touchable } from '@shopbell/design';
import type { ReactElement } from 'react';

import { roleNames } from '../../apps/mobile/src/members/roles';
import { testNames, testPeople } from '../testPeople';
import type { Phone } from './usePhone';
import { useTask } from './useTask';

interface SignInRowProps {
  phone: Phone;
}

export function SignInRow({ phone }: SignInRowProps): ReactElement {
  const styles = useStyles();
  const signIn = useTask(phone.signInAs);
  return (
    <Line gap="xs">
      <Text variant="caption" tone="muted" style={styles.lead}>
        Sign in
      </Text>
      {testNames.map((name) => {
        const { email, role } = testPeople[name];
        const isSignedIn = phone.status?.email === email;
        return (
          <Touchable
            key={name}
            aria-label={`${name}, ${roleNames[role]}${isSignedIn ? ', signed in' : ''}`}
            disabled={!phone.status || signIn.isBusy}
            onPress={() => isSignedIn || signIn.run(name)}
            style={[styles.person, isSignedIn && styles.signedIn]}
          >
            <Text variant="smallStrong" tone={isSignedIn ? 'accent' : 'text'}>
              {name}
            </Text>
            <Text variant="caption" tone={isSignedIn ? 'accent' : 'muted'} numberOfLines={1}>
              {roleNames[role]}
            </Text>
          </Touchable>
        );
      })}
    </Line>
  );
}

const useStyles = themedStyles((colors) => ({
  lead: { minWidth: MIN_TARGET },
  person: {
    alignItems: 'center',
    borderColor: colors.line,
    borderRadius: radius.input,
    borderWidth: 1,
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET,
  },
  signedIn: { backgroundColor: tint(colors.accent, 0.1), borderColor: colors.accent },
}));
