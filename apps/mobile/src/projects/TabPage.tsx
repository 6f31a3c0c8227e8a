import {
  Icon,
  IconButton,
  Line,
  MIN_TARGET,
  Screen,
  space,
  Text,
  Touchable,
} from '@shopbell/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Read } from '../common/ConnectionStrip';
import { useRouter } from '../navigation/routes';
import { useCounts, useProject } from './currentProject';
import { StatusStrips } from './StatusStrips';

function ProjectHeader(): ReactElement {
  const router = useRouter();
  const { name } = useProject();
  const alerts = useCounts()?.unacknowledgedAlerts ?? 0;
  return (
    <Line style={styles.header}>
      <Touchable
        aria-label={`${name}, switch project`}
        onPress={() => router.navigate('Projects')}
        style={styles.switcher}
      >
        <Text variant="title" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-down" tone="text" />
      </Touchable>
      <IconButton
        icon="bell"
        label={`Alerts, ${alerts} not acknowledged`}
        count={alerts}
        onPress={() => router.navigate('Alerts')}
      />
    </Line>
  );
}

const header = <ProjectHeader />;

/** The frame of the five tabs: the project switcher, the bell, and how fresh `read` is. */
export function TabPage({ read, children }: { read?: Read; children: ReactNode }): ReactElement {
  return (
    <Screen>
      {header}
      <StatusStrips read={read} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    minHeight: 60,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  switcher: {
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: space.xs,
    minHeight: MIN_TARGET,
  },
  name: { flexShrink: 1 },
});
