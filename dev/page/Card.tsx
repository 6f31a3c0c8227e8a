import { radius, themedStyles } from '@shopbell/design';
import { darkColors } from '@shopbell/design/tokens';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface CardProps {
  children: ReactNode;
}

/** A panel that takes the height left in its column, for content that scrolls. */
export function Card({ children }: CardProps): ReactElement {
  return <View style={useStyles().card}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.panel,
    borderColor: colors === darkColors ? colors.panel : colors.line,
    borderRadius: radius.panel,
    borderWidth: 1,
    flex: 1,
    overflow: 'hidden',
  },
}));
