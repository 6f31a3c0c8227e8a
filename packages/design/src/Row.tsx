import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Column } from './layout';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius, space, tint } from './tokens';
import { Touchable } from './Touchable';
import { withText } from './typography';

interface RowProps {
  /** Amber, because someone is waiting. */
  waiting?: boolean;
  spokenLabel?: string;
  /** A control of its own at the end, outside the part that opens the row. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress?(): unknown;
  children: ReactNode;
}

export function Row({
  waiting,
  spokenLabel,
  action,
  style,
  onPress,
  children,
}: RowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, waiting && styles.waiting, style]}>
      {onPress ? (
        <Touchable aria-label={spokenLabel} onPress={onPress} style={styles.content}>
          {children}
        </Touchable>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

export function RowText({ title, detail }: { title: string; detail?: ReactNode }): ReactElement {
  const { start, roomy } = useStyles();
  return (
    <Column gap="none" fills style={roomy}>
      <Text variant="strong" style={start}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" tone="muted" numberOfLines={3} style={start}>
          {detail}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    backgroundColor: colors.panel,
    borderColor: colors.line,
    borderRadius: radius.row,
    borderWidth: 1,
    flexDirection: 'row',
  },
  waiting: { backgroundColor: colors.waitingWash, borderColor: tint(colors.waiting, 0.6) },
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    padding: space.md,
  },
  action: { justifyContent: 'center', paddingRight: space.sm },
  // With large text, what follows moves down a line rather than squeezing the words.
  roomy: { minWidth: withText(88) },
  start: { textAlign: 'left' },
}));
