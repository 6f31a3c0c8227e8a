import {
  Column,
  IconButton,
  IconTile,
  radius,
  Row,
  space,
  Text,
  themedStyles,
  useAnnouncement,
} from '@shopbell/design';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { alertLooks } from '../alerts/AlertRow';
import type { Tap } from '../native/capabilities';
import { usePager, usePagerState } from './pager';

const SHOWN_MS = { handoff: 20_000, other: 6000 };

export function PushBanner({ onOpen }: { onOpen(tap: Tap): void }): ReactElement | null {
  const styles = useStyles();
  const pager = usePager();
  const { banner: push } = usePagerState();

  useAnnouncement(push?.title);
  useEffect(() => {
    if (!push) return undefined;
    const shownMs = push.type === 'handoff' ? SHOWN_MS.handoff : SHOWN_MS.other;
    const timer = setTimeout(() => pager.hideBanner(push.tag), shownMs);
    return () => clearTimeout(timer);
  }, [pager, push]);

  if (!push) return null;
  const { type } = push;
  const hide = (): void => pager.hideBanner(push.tag);
  const isAlert = type !== 'message' && type !== 'test';
  const { icon, tone } = isAlert
    ? alertLooks[type]
    : ({ icon: 'messages-square', tone: 'accent' } as const);
  return (
    <View role="alert" style={styles.banner}>
      <Row
        waiting={type === 'handoff'}
        action={<IconButton icon="x" label="Dismiss" onPress={hide} />}
        onPress={() => {
          hide();
          onOpen({ push, takesOver: false });
        }}
      >
        <IconTile name={icon} tone={tone} size={40} />
        <Column gap="none" fills>
          <Text variant="strong" numberOfLines={2}>
            {push.title}
          </Text>
          <Text variant="small" tone="soft" numberOfLines={2}>
            {push.body}
          </Text>
        </Column>
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    backgroundColor: colors.panel,
    borderRadius: radius.row,
    boxShadow: `0 8px 28px -6px ${colors.scrim}`,
    left: space.sm,
    position: 'absolute',
    right: space.sm,
    top: space.sm,
  },
}));
