import { endpoints, type ResponseOf } from '@shopbell/contracts';
import { Button, IconTile, Line, Panel, Text } from '@shopbell/design';
import { useState, type ReactElement } from 'react';

import { FormText } from '../forms/fields';
import { useServerForm } from '../forms/useServerForm';
import { useProject } from '../projects/currentProject';
import { useIsOnline } from '../state/connectivity';
import { useAccount } from '../state/contexts';

const { trySentence } = endpoints.settings;

export function SentenceTester(): ReactElement {
  const { api } = useAccount();
  const { id } = useProject();
  const [verdict, setVerdict] = useState<ResponseOf<typeof trySentence>>();
  const form = useServerForm({
    schema: trySentence.body,
    values: { text: '' },
    save: async (body) => setVerdict(await api.settings.trySentence({ id, body })),
  });
  return (
    <Panel title="Try a sentence">
      <FormText
        form={form}
        name="text"
        label="What a customer writes"
        placeholder="Can I talk to someone?"
        onChange={() => setVerdict(undefined)}
        onSubmitEditing={() => void form.submit.run()}
      />
      {verdict && (
        <Line role="status" gap="md">
          {verdict.handoff ? (
            <IconTile name="concierge-bell" tone="waiting" />
          ) : (
            <IconTile name="bot" />
          )}
          <Text variant="small" fills>
            {verdict.handoff ? `Handed to a human. ${verdict.reason}` : 'Stays with the AI.'}
          </Text>
        </Line>
      )}
      <Button
        kind="outlined"
        label="Try it"
        busy={form.submit.isBusy}
        disabled={!useIsOnline()}
        onPress={form.submit.run}
      />
    </Panel>
  );
}
