import { Icon, Line, Text, type IconName } from '@shopbell/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const looks = {
  sending: { label: 'Sending', icon: 'clock' },
  pending: { label: 'Pending', icon: 'clock' },
  sent: { label: 'Sent', icon: 'check' },
  failed: { label: 'Failed', icon: 'triangle-alert' },
} satisfies Record<string, { label: string; icon: IconName }>;

interface DeliveryNoteProps {
  state: keyof typeof looks;
  time?: string;
  reason?: string | null;
  children?: ReactNode;
}

export function DeliveryNote({ state, time, reason, children }: DeliveryNoteProps): ReactElement {
  const { label, icon } = looks[state];
  const tone = state === 'failed' ? 'danger' : 'muted';
  return (
    <Line wraps style={styles.note}>
      <Line gap="xs" style={styles.shrinks}>
        <Text variant="caption" tone={tone} style={styles.shrinks}>
          {[time, label, reason].filter(Boolean).join(' · ')}
        </Text>
        <Icon name={icon} tone={tone} size={14} />
      </Line>
      {children}
    </Line>
  );
}

const styles = StyleSheet.create({
  note: { justifyContent: 'flex-end', maxWidth: '100%' },
  shrinks: { flexShrink: 1 },
});
