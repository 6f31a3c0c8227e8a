import { Button, Panel, Text } from '@shopbell/design';
import type { ReactElement } from 'react';

import { SavingSwitch } from '../common/SavingSwitch';
import type { Duty } from '../native/capabilities';
import { usePager, usePagerState } from './pager';

export function DutyPanel({ duty }: { duty: Duty }): ReactElement {
  const pager = usePager();
  const { isOnDuty, isBatteryRestricted } = usePagerState();
  return (
    <Panel>
      <SavingSwitch
        label="On duty"
        detail="Keeps ringing while the app is closed"
        value={isOnDuty}
        save={(isWanted) => pager.setOnDuty(isWanted)}
      />
      {isOnDuty && isBatteryRestricted && (
        <>
          <Text variant="small" tone="soft">
            Android may stop Shopbell to save battery. Turn its battery optimisation off to be sure.
          </Text>
          <Button
            kind="outlined"
            icon="battery-charging"
            label="Open battery settings"
            onPress={duty.openBatterySettings}
          />
        </>
      )}
    </Panel>
  );
}
