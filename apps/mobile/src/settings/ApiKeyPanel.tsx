import { endpoints } from '@shopbell/contracts';
import { Button, Callout, Panel, Text, useDialogs } from '@shopbell/design';
import { useState, type ReactElement } from 'react';

import { shortestTime } from '../common/time';
import { useAction } from '../common/useAction';
import { useCanWrite, useProject } from '../projects/currentProject';
import { useAccount } from '../state/contexts';
import { useRefresh } from '../state/useRefresh';
import { Secret } from './Secret';

export function ApiKeyPanel({ createdAt }: { createdAt: string | null }): ReactElement {
  const { api, credentials } = useAccount();
  const { id } = useProject();
  const dialogs = useDialogs();
  const refresh = useRefresh();
  const [apiKey, setApiKey] = useState<string>();
  const create = useAction(async () => {
    setApiKey((await api.platformConnection.createKey({ id })).apiKey);
    await refresh(endpoints.platformConnection.get);
  });

  function confirmReplacing(): void {
    dialogs.ask({
      title: 'Replace the API key?',
      message:
        'The present key stops working at once. No messages arrive until the platform has the new one.',
      choices: [{ label: 'Replace', kind: 'danger', onPress: create.run }],
    });
  }

  return (
    <Panel title="API key">
      <Text selectable variant="small" tone="soft">
        {`Your platform sends it with each call to ${credentials.serverUrl}/platform.`}
        {createdAt && ` The present key was made at ${shortestTime(createdAt)}.`}
      </Text>
      {apiKey ? (
        <Callout tone="accent" icon="key-round" title="It is shown only this once">
          <Secret label="New key" value={apiKey} />
        </Callout>
      ) : null}
      <Button
        kind={createdAt ? 'outlined' : 'primary'}
        label={createdAt ? 'Replace the key' : 'Make an API key'}
        busy={create.isBusy}
        disabled={!useCanWrite()}
        onPress={createdAt ? confirmReplacing : create.run}
      />
    </Panel>
  );
}
