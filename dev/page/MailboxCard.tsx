import { Column, Line, Row, ScrollBody, Text } from '@shopbell/design';
import { useState, type ReactElement } from 'react';

import { timeOfDay } from '../../apps/mobile/src/common/time';
import { Card } from './Card';
import { useMails } from './serverData';

export function MailboxCard(): ReactElement {
  const mails = useMails().data ?? [];
  const [openId, setOpenId] = useState<string>();
  return (
    <Card>
      <ScrollBody>
        <Line>
          <Text role="heading" aria-level={2} variant="heading" fills>
            Mailbox
          </Text>
          <Text variant="strong" tone="accent">
            {mails.length}
          </Text>
        </Line>
        {mails.length === 0 && (
          <Text variant="small" tone="muted">
            Sign-in codes, invitations and missed handoffs arrive here, whoever they are for.
          </Text>
        )}
        {mails.map(({ id, to, at, subject, text }) => (
          <Column key={id} gap="sm">
            <Row onPress={() => setOpenId(id === openId ? undefined : id)}>
              <Column gap="none" fills>
                <Text variant="control">{subject}</Text>
                <Text variant="caption" tone="muted">{`To ${to} · ${timeOfDay(at)}`}</Text>
              </Column>
            </Row>
            {id === openId && (
              <Text variant="small" tone="soft">
                {text.trim()}
              </Text>
            )}
          </Column>
        ))}
      </ScrollBody>
    </Card>
  );
}
