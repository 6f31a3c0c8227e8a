import { channelKindNames, channelKinds } from '@shopbell/contracts';
import { Column, Line, SelectField, space, Strip, Text, themedStyles } from '@shopbell/design';
import type { ReactElement } from 'react';

import { CustomerAvatar } from '../../apps/mobile/src/common/CustomerAvatar';
import { findChannel, handleOf, linesOf } from '../playground/persona';
import type { ProjectView } from '../playground/projectView';
import { customerNames } from '../sample/customers';
import { Card } from './Card';
import { choose, useCasting } from './choices';
import { CustomerComposer } from './CustomerComposer';
import { CustomerThread } from './CustomerThread';
import { projectRoutes } from './serverData';

interface CustomerWindowProps {
  project: ProjectView;
}

const customerOptions = customerNames.map((name) => ({ value: name, label: name }));

export function CustomerWindow({ project }: CustomerWindowProps): ReactElement {
  const styles = useStyles();
  const { persona, channel } = useCasting(project.channels);
  const lines = linesOf(project.lines, persona.name, channel.id);
  const channelOptions = [
    ...project.channels.map(({ id, label }) => ({ value: id, label })),
    ...channelKinds
      .filter((kind) => !findChannel(project.channels, kind))
      .map((kind) => ({ value: kind, label: channelKindNames[kind] })),
  ];

  const newest = project.lines.at(-1);
  const replyElsewhere =
    newest?.sender === 'operator' && !lines.includes(newest) ? newest : undefined;
  const recipient = customerNames.find((name) => handleOf(name) === replyElsewhere?.customerHandle);

  async function send(text: string): Promise<void> {
    await projectRoutes.messages.$post({ param: { id: project.id }, json: { ...persona, text } });
  }

  return (
    <Card>
      <Column style={styles.header}>
        <Line gap="md">
          <CustomerAvatar name={persona.name} channelKind={channel.kind} />
          <Column gap="none" fills>
            <Text role="heading" aria-level={2} variant="heading">
              The customer’s side
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {`Writing to ${project.name}`}
            </Text>
          </Column>
        </Line>
        <Line>
          <Column fills>
            <SelectField
              label="Customer"
              options={customerOptions}
              value={persona.name}
              onChange={(customerName) => choose({ customerName, channel: undefined })}
            />
          </Column>
          <Column fills>
            <SelectField
              label="Channel"
              options={channelOptions}
              value={persona.channel}
              onChange={(chosen) => choose({ channel: chosen })}
            />
          </Column>
        </Line>
      </Column>
      {!channel.connected && <Strip icon="wifi-off" text={`${channel.label} is down`} />}
      {recipient && (
        <Strip
          icon="messages-square"
          tone="accent"
          text={`${recipient} got a reply · Show`}
          onPress={() => choose({ customerName: recipient, channel: replyElsewhere?.channelId })}
        />
      )}
      <CustomerThread lines={lines} shopName={project.name} />
      <CustomerComposer disabled={!channel.connected} onSend={send} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { borderBottomWidth: 1, borderColor: colors.line, padding: space.lg },
}));
