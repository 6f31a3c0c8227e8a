import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from './theme';
import { radius } from './tokens';

export function ProgressBar({ label, share }: { label: string; share: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { backgroundColor: colors.line, borderRadius: radius.full, overflow: 'hidden' },
  fill: { backgroundColor: colors.accent, height: 6 },
}));
