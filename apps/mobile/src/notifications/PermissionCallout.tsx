import { Button, Callout } from '@shopbell/design';
import type { ReactElement } from 'react';

import { useAction } from '../common/useAction';
import { useCapabilities } from '../state/contexts';
import { usePager, usePagerState } from './pager';

const BROWSER_STEPS =
  'Open the site settings beside the address bar, set Notifications to Allow, and come back. ' +
  'For a home-screen app, use Notifications in the system settings.';

/** Explains and asks for permission, or says what stands in its way. Nothing once it is granted. */
export function PermissionCallout(): ReactElement | null {
  const pager = usePager();
  const { permission } = usePagerState();
  const { tray, needsHomeScreen } = useCapabilities();
  const ask = useAction(() => pager.askPermission());

  if (permission === undefined || permission === 'granted') return null;
  if (permission === 'unasked') {
    return (
      <Callout
        tone="accent"
        icon="bell-ring"
        title="Hear when a customer needs you"
        message="Shopbell needs your permission to ring this device."
      >
        <Button label="Turn on notifications" busy={ask.isBusy} onPress={ask.run} />
      </Callout>
    );
  }
  if (permission === 'unsupported') {
    const remedy = needsHomeScreen
      ? 'Add Shopbell to the Home Screen. The steps are under More, Notifications.'
      : 'Open Shopbell over HTTPS, outside a private window.';
    return (
      <Callout tone="danger" icon="bell-off" title="This browser cannot ring" message={remedy} />
    );
  }

  const warning = 'This device will not ring when a customer needs you.';
  return (
    <Callout
      tone="danger"
      icon="bell-off"
      title={
        permission === 'denied' ? 'Notifications are blocked' : 'Handoff notifications are blocked'
      }
      message={tray.openSettings ? warning : `${warning} ${BROWSER_STEPS}`}
    >
      {tray.openSettings && <Button label="Open system settings" onPress={tray.openSettings} />}
    </Callout>
  );
}
