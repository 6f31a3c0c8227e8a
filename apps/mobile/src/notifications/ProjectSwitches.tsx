import type { Project } from '@shopbell/contracts';
import { Panel } from '@shopbell/design';
import type { ReactElement } from 'react';

import { Pending } from '../common/Pending';
import { SavingSwitch } from '../common/SavingSwitch';
import { useIsOnline } from '../state/connectivity';
import { usePrefs } from './usePrefs';

const switches = [
  { name: 'handoffs', label: 'Handoffs', detail: 'A customer needs a human' },
  { name: 'orders', label: 'New orders', detail: 'An order comes in' },
  { name: 'alerts', label: 'Important alerts', detail: 'A channel or a reply has a problem' },
] as const;

export function ProjectSwitches({ project }: { project: Project }): ReactElement {
  const { read, save } = usePrefs(project.id);
  const isOnline = useIsOnline();
  const prefs = read.data;
  return (
    <Panel title={project.name}>
      {prefs ? (
        switches.map(({ name, ...wording }) => (
          <SavingSwitch
            key={name}
            {...wording}
            value={prefs[name]}
            disabled={!isOnline}
            save={(isOn) => save({ [name]: isOn })}
          />
        ))
      ) : (
        <Pending read={read} rows={2} />
      )}
    </Panel>
  );
}
