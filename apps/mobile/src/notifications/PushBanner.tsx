import { Column, IconButton, IconTile, Row, space, Text, useAnnouncement } from '@shopbell/design';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { alertLooks } from '../alerts/alertLook';
import type { Tap } from '../native/capabilities';
import { usePager, usePagerState } from './pager';

const SHOWN_MS = { handoff: 20_000, other: 6000 };

/** Stands above the screen and not over it, where it would hide who is being answered. */
export function PushBanner({ onOpen }: { onOpen(tap: Tap): void }): ReactElement | null {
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

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.sm, paddingTop: space.sm },
});
