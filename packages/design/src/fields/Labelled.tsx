import type { ReactElement, ReactNode } from 'react';

import { Column } from '../layout';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

export interface LabelProps {
  label: string;
  hint?: string;
  error?: string;
}

export function Labelled(props: LabelProps & { children: ReactNode }): ReactElement {
  const { label, hint, error, children } = props;
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Text aria-hidden variant="label" tone="muted">
        {label}
      </Text>
      {children}
      {note ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'danger' : 'muted'}
        >
          {note}
        </Text>
      ) : null}
    </Column>
  );
}
