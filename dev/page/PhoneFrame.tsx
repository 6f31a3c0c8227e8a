import { Button, IconButton, Line, space, Text, themedStyles } from '@shopbell/design';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { NotificationShade } from './NotificationShade';
import type { Phone } from './usePhone';

interface PhoneFrameProps {
  phone: Phone;
}

/** The app, beneath a status bar with what a phone's system would offer. */
export function PhoneFrame({ phone }: PhoneFrameProps): ReactElement {
  const styles = useStyles();
  const [isShadeOpen, setShadeOpen] = useState(false);
  const { isOnline = true, notifications = [] } = phone.status ?? {};
  return (
    <View style={styles.body}>
      <Line gap="none" style={styles.statusBar}>
        <Text variant="label" tone="muted" fills>
          {phone.name}
        </Text>
        <Button
          compact
          kind="bare"
          icon={isOnline ? 'wifi-off' : 'refresh-cw'}
          label={isOnline ? 'Go offline' : 'Go online'}
          disabled={!phone.status}
          onPress={() => phone.control()?.setOnline(!isOnline)}
        />
        <IconButton
          icon={isShadeOpen ? 'x' : 'inbox'}
          label={isShadeOpen ? 'Close the tray' : `Notification tray: ${notifications.length}`}
          count={isShadeOpen ? 0 : notifications.length}
          onPress={() => setShadeOpen(!isShadeOpen)}
        />
      </Line>
      <View style={styles.screen}>
        <iframe title={phone.name} src={phone.address} inert={isShadeOpen} style={frameStyle} />
        {isShadeOpen && (
          <NotificationShade
            notifications={notifications}
            onTap={(tap) => {
              setShadeOpen(false);
              phone.control()?.tap(tap);
            }}
          />
        )}
      </View>
    </View>
  );
}

const CORNER = 26;
const BEZEL = space.xs;

const frameStyle = { border: 0, height: '100%', width: '100%' };

const useStyles = themedStyles((colors) => ({
  body: {
    backgroundColor: colors.raised,
    borderColor: colors.line,
    borderRadius: CORNER,
    borderWidth: 1,
    flex: 1,
    padding: BEZEL,
    paddingTop: 0,
  },
  statusBar: { paddingLeft: space.lg, paddingRight: space.sm },
  screen: { borderRadius: CORNER - BEZEL, flex: 1, overflow: 'hidden' },
}));
