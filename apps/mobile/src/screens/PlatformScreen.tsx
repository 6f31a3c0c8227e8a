import { endpoints } from '@shopbell/contracts';
import { ScrollBody } from '@shopbell/design';
import type { ReactElement } from 'react';

import { useProject } from '../projects/currentProject';
import { DetailPage } from '../projects/DetailPage';
import { WhenLoaded } from '../projects/WhenLoaded';
import { ApiKeyPanel } from '../settings/ApiKeyPanel';
import { WebhookPanel } from '../settings/WebhookPanel';
import { useRecord } from '../state/queries';

export function PlatformScreen(): ReactElement {
  const read = useRecord(endpoints.platformConnection.get, { id: useProject().id });
  return (
    <WhenLoaded title="Platform" read={read} data={read.data}>
      {(connection) => (
        <DetailPage title="Platform" subtitle="What runs your channels and your AI" read={read}>
          <ScrollBody>
            <ApiKeyPanel createdAt={connection.keyCreatedAt} />
            <WebhookPanel connection={connection} />
          </ScrollBody>
        </DetailPage>
      )}
    </WhenLoaded>
  );
}
