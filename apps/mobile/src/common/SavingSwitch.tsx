import { SwitchRow } from '@shopbell/design';
import { useState, type ReactElement } from 'react';

import { useAction } from './useAction';

interface SavingSwitchProps {
  label: string;
  detail: string;
  value: boolean;
  disabled?: boolean;
  save(value: boolean): Promise<unknown>;
}

/** Moves at once, and moves back if saving fails. */
export function SavingSwitch({ value, save, ...rest }: SavingSwitchProps): ReactElement {
  const [wanted, setWanted] = useState(value);
  const saving = useAction((next: boolean) => {
    setWanted(next);
    return save(next);
  });
  return <SwitchRow {...rest} value={saving.isBusy ? wanted : value} onChange={saving.run} />;
}
