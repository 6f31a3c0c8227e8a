import { Button, Column, Panel, Text } from '@shopbell/design';
import type { ReactElement, ReactNode } from 'react';

import { useCanWrite } from '../projects/currentProject';
import { useUser } from '../state/queries';

interface SettingsPanelProps {
  title: string;
  verb?: string;
  onEdit(): void;
  children: ReactNode;
}

/** Everyone reads it; only a super admin sees its button. */
export function SettingsPanel({
  title,
  verb = 'Edit',
  onEdit,
  children,
}: SettingsPanelProps): ReactElement {
  const canWrite = useCanWrite();
  const button = useUser().isSuperAdmin && (
    <Button
      kind="accent"
      compact
      label={verb}
      spokenLabel={`${verb} ${title.toLowerCase()}`}
      disabled={!canWrite}
      onPress={onEdit}
    />
  );
  return (
    <Panel title={title} aside={button}>
      {children}
    </Panel>
  );
}

export function Fact({ label, children }: { label: string; children: string }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text selectable>{children}</Text>
    </Column>
  );
}
