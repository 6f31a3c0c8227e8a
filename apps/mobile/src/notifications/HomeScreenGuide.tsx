import { homeScreenSteps } from '@shopbell/contracts';
import { Callout, Text } from '@shopbell/design';
import type { ReactElement } from 'react';

import { useAccount } from '../state/contexts';

export function HomeScreenGuide(): ReactElement {
  const steps = homeScreenSteps(useAccount().credentials.serverUrl);
  return (
    <Callout
      tone="accent"
      icon="smartphone"
      title="Ring while closed"
      message="An iPhone wakes Shopbell only when it has been added to the Home Screen from Safari."
    >
      {steps.map((step, index) => (
        <Text key={step} selectable variant="small">{`${index + 1}. ${step}`}</Text>
      ))}
    </Callout>
  );
}
