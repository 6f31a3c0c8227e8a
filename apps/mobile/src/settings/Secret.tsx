import { Button, Column, useToast } from '@shopbell/design';
import type { ReactElement } from 'react';

import { useAction } from '../common/useAction';
import { useCapabilities } from '../state/contexts';
import { Fact } from './SettingsPanel';

/** A value that has to be carried over to the platform. */
export function Secret({ label, value }: { label: string; value: string }): ReactElement {
  const { passOn } = useCapabilities();
  const toast = useToast();
  const action = useAction(async () => {
    await passOn.text(value);
    if (passOn.verb === 'Copy') toast.done('Copied');
  });
  return (
    <Column gap="sm">
      <Fact label={label}>{value}</Fact>
      <Button
        kind="outlined"
        compact
        label={passOn.verb}
        spokenLabel={`${passOn.verb} ${label}`}
        onPress={action.run}
      />
    </Column>
  );
}
