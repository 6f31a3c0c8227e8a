import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column } from './layout';
import { Row } from './Row';
import { themedStyles } from './theme';
import { radius } from './tokens';

export function Skeleton({ rows = 5 }: { rows?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="sm">
      {Array.from({ length: rows }, (_, index) => (
        <Row key={index} style={{ opacity: 1 - index / rows }}>
          <View style={[styles.shape, styles.circle]} />
          <Column gap="sm" fills>
            <View style={[styles.shape, styles.short]} />
            <View style={[styles.shape, styles.long]} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  shape: { backgroundColor: colors.raised, borderRadius: radius.full, height: 12 },
  circle: { height: 42, width: 42 },
  short: { width: '45%' },
  long: { width: '80%' },
}));
