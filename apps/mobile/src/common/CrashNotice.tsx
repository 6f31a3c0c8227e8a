import { Button, EmptyState } from '@shopbell/design';
import type { ReactElement } from 'react';

interface CrashNoticeProps {
  resetErrorBoundary(): void;
  onBack?(): void;
}

export function CrashNotice({ resetErrorBoundary, onBack }: CrashNoticeProps): ReactElement {
  return (
    <EmptyState
      icon="triangle-alert"
      tone="danger"
      title="This screen could not be shown"
      hint="Your replies and drafts are safe."
    >
      <Button label="Try again" onPress={() => resetErrorBoundary()} />
      {onBack && <Button kind="outlined" label="Go back" onPress={onBack} />}
    </EmptyState>
  );
}
