import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  CountBadge,
  Icon,
  space,
  Text,
  themedStyles,
  Touchable,
  type IconName,
} from '@shopbell/design';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCounts } from '../projects/currentProject';
import { UnsentStrip } from '../replies/UnsentStrip';
import type { TabRoutes } from './routes';

const icons: Record<keyof TabRoutes, IconName> = {
  Overview: 'layout-grid',
  Inbox: 'messages-square',
  Orders: 'receipt-text',
  Catalog: 'store',
  More: 'menu',
};

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const openHandoffs = useCounts()?.openHandoffs ?? 0;
  return (
    <>
      <UnsentStrip />
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ key, name, params }, index) => {
          const isSelected = index === state.index;
          const tone = isSelected ? 'accent' : 'muted';
          const waiting = name === 'Inbox' ? openHandoffs : 0;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={waiting > 0 ? `${name}, ${waiting} waiting` : name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name, params)}
              style={styles.tab}
            >
              <View>
                <Icon name={icons[name as keyof TabRoutes]} tone={tone} size={22} />
                <CountBadge count={waiting} />
              </View>
              <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    backgroundColor: colors.panel,
    borderColor: colors.line,
    borderTopWidth: 1,
    flexDirection: 'row',
  },
  tab: { alignItems: 'center', flex: 1, gap: 2, paddingVertical: space.md },
}));
