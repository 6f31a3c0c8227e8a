import { Button } from '@shopbell/design';
import type { ReactElement } from 'react';

import { Doorway } from '../auth/Doorway';
import { useSession } from '../auth/session';
import { useNameForm } from '../auth/useNameForm';

export function WelcomeScreen(): ReactElement {
  const session = useSession();
  const form = useNameForm();
  return (
    <Doorway
      title="Welcome"
      message="What should your colleagues call you? They see it when you take over a chat."
      field={{
        form,
        name: 'displayName',
        label: 'Your name',
        autoCapitalize: 'words',
        autoComplete: 'name',
        autoFocus: true,
      }}
      submitLabel="Continue"
    >
      <Button kind="bare" compact label="Sign out" onPress={() => session.signOut()} />
    </Doorway>
  );
}
