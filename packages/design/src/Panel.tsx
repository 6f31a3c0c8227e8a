import type { ReactElement, ReactNode } from 'react';

import { Column, Line } from './layout';
import { Text } from './Text';
import { themedStyles } from './theme';
import { darkColors, radius, space } from './tokens';

interface PanelProps {
  title?: string;
  /** Stands opposite the title: a count, a state or a small action. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Panel({ title, aside, children }: PanelProps): ReactElement {
  return (
    <Column style={useStyles().panel}>
      {title !== undefined && (
        <Line>
          <Text role="heading" aria-level={2} variant="heading" fills>
            {title}
          </Text>
          {typeof aside === 'number' ? (
            <Text variant="strong" tone="accent">
              {aside}
            </Text>
          ) : (
            aside
          )}
        </Line>
      )}
      {children}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    backgroundColor: colors.panel,
    borderColor: colors === darkColors ? colors.panel : colors.line,
    borderRadius: radius.panel,
    borderWidth: 1,
    padding: space.lg,
  },
}));
