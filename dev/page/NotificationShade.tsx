import type { Push } from '@shopbell/contracts';
import { Button, EmptyState, Row, RowText, ScrollBody, Text, themedStyles } from '@shopbell/design';
import type { ReactElement } from 'react';

import type { Tap } from '../../apps/mobile/src/native/capabilities';

interface NotificationShadeProps {
  notifications: Push[];
  onTap(tap: Tap): void;
}

export function NotificationShade({ notifications, onTap }: NotificationShadeProps): ReactElement {
  return (
    <ScrollBody style={useStyles().shade}>
      <Text role="heading" aria-level={2} variant="heading">
        Notification tray
      </Text>
      {notifications.length === 0 && (
        <EmptyState
          icon="bell"
          title="No notifications"
          hint="What would ring a real phone arrives here."
        />
      )}
      {notifications.map((push) => {
        const isWaiting = push.type === 'handoff';
        const takeOver = (): void => onTap({ push, takesOver: true });
        return (
          <Row
            key={push.tag}
            waiting={isWaiting}
            action={
              isWaiting && <Button compact kind="waiting" label="Take over" onPress={takeOver} />
            }
            onPress={() => onTap({ push, takesOver: false })}
          >
            <RowText title={push.title} detail={push.body} />
          </Row>
        );
      })}
    </ScrollBody>
  );
}

const useStyles = themedStyles((colors) => ({
  shade: { backgroundColor: colors.background, inset: 0, position: 'absolute' },
}));
