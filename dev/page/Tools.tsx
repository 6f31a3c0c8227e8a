import { formatMoney } from '@shopbell/contracts';
import { Column, Panel, type IconName } from '@shopbell/design';
import { parseResponse } from 'hono/client';
import type { ReactElement } from 'react';

import type { ProjectView } from '../playground/projectView';
import { useCasting } from './choices';
import { projectRoutes } from './serverData';
import { ToolRow } from './ToolRow';
import type { Phone } from './usePhone';
import { useSampleBakery } from './useSampleBakery';
import { useTask } from './useTask';

interface Tool {
  icon: IconName;
  label: string;
  hint: string;
  isSpent?: boolean;
  /** Returns what to tell the user. */
  apply(param: { id: string }): Promise<string>;
}

function useTools(project: ProjectView | undefined): Tool[] {
  const { persona, channel } = useCasting(project?.channels ?? []);
  const areInvited = project?.hasTestOperators;
  return [
    {
      icon: areInvited ? 'check' : 'users',
      label: areInvited ? 'Sam and Kim are invited' : 'Invite Sam and Kim',
      hint: 'To race for a handoff',
      isSpent: areInvited,
      async apply(param) {
        await projectRoutes.operators.$post({ param });
        return 'Invited. Open a second phone, and sign one of them in.';
      },
    },
    {
      icon: 'receipt-text',
      label: 'Place an order',
      hint: `As ${persona.name}`,
      async apply(param) {
        const order = await parseResponse(projectRoutes.orders.$post({ param, json: persona }));
        return `${persona.name} placed an order for ${formatMoney(order.total, order.currency)}.`;
      },
    },
    {
      icon: 'route',
      label: 'Register a journey',
      hint: 'An AI flow that you can switch off',
      async apply(param) {
        const { name } = await parseResponse(projectRoutes.journeys.$post({ param }));
        return `“${name}” is under More, Journeys. While it is on, the AI answers about cakes.`;
      },
    },
    {
      icon: 'plug',
      label: channel.connected ? `Take ${channel.label} down` : `Bring ${channel.label} back`,
      hint: 'An outage raises an alert',
      async apply(param) {
        const json = { ...persona, connected: !channel.connected };
        await projectRoutes.channel.$put({ param, json });
        return `${channel.label} is ${json.connected ? 'back' : 'down, so replies on it fail'}.`;
      },
    },
  ];
}

interface ToolsProps {
  phone: Phone;
  project: ProjectView | undefined;
}

export function Tools({ phone, project }: ToolsProps): ReactElement {
  const bakery = useSampleBakery(phone);
  const task = useTask(async (tool: Tool) => project && tool.apply({ id: project.id }));
  return (
    <Panel title="Things to try">
      <Column gap="xs">
        <ToolRow
          icon="store"
          label="Fill a sample bakery"
          hint={bakery.isBusy ? 'Baking…' : 'A new project, already busy'}
          disabled={!phone.status || bakery.isBusy}
          onPress={bakery.run}
        />
        {useTools(project).map((tool) => (
          <ToolRow
            key={tool.hint}
            {...tool}
            disabled={!project || tool.isSpent}
            onPress={() => task.run(tool)}
          />
        ))}
      </Column>
    </Panel>
  );
}
