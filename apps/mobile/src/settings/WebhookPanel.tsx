import { endpoints, type PlatformConnection } from '@shopbell/contracts';
import { Button, IconTile, Line, RowText, Text } from '@shopbell/design';
import type { ReactElement } from 'react';

import { dayAndTime } from '../common/time';
import { useAction } from '../common/useAction';
import { useRouter } from '../navigation/routes';
import { useCanWrite, useProject } from '../projects/currentProject';
import { useAccount } from '../state/contexts';
import { useRefresh } from '../state/useRefresh';
import { Secret } from './Secret';
import { Fact, SettingsPanel } from './SettingsPanel';

export function WebhookPanel({ connection }: { connection: PlatformConnection }): ReactElement {
  const { webhook, lastDelivery: last } = connection;
  const { api } = useAccount();
  const { id } = useProject();
  const router = useRouter();
  const refresh = useRefresh();
  const canWrite = useCanWrite();
  const test = useAction(async () => {
    await api.platformConnection.testWebhook({ id });
    await refresh(endpoints.platformConnection.get);
  });
  return (
    <SettingsPanel
      title="Webhook"
      verb={webhook ? 'Edit' : 'Set'}
      onEdit={() => router.navigate('Webhook')}
    >
      <Text variant="small" tone="soft">
        Replies reach customers through this address. Without one, they fail.
      </Text>
      {webhook && (
        <>
          <Fact label="Address">{webhook.url}</Fact>
          <Secret label="Signing secret" value={webhook.secret} />
          {last && (
            <Line role="status" gap="md">
              {last.ok ? (
                <IconTile name="check" tone="success" />
              ) : (
                <IconTile name="x" tone="danger" />
              )}
              <RowText
                title={last.ok ? 'The last delivery worked' : 'The last delivery failed'}
                detail={`${dayAndTime(last.at)} · ${last.detail}`}
              />
            </Line>
          )}
          <Button
            kind="outlined"
            label="Send a test"
            busy={test.isBusy}
            disabled={!canWrite}
            onPress={test.run}
          />
        </>
      )}
    </SettingsPanel>
  );
}
