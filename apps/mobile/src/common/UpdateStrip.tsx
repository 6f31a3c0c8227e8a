import { Strip } from '@shopbell/design';
import { useEffect, useState, type ReactElement } from 'react';

import { useCapabilities } from '../state/contexts';

export function UpdateStrip(): ReactElement | null {
  const { updates } = useCapabilities();
  const [isReady, setReady] = useState(false);
  useEffect(() => updates?.onReady(() => setReady(true)), [updates]);
  if (!isReady || !updates) return null;
  return (
    <Strip
      icon="refresh-cw"
      tone="accent"
      text="A new version is ready · Reload"
      onPress={updates.apply}
    />
  );
}
