import { endpoints } from '@shopbell/contracts';
import { Icon, IconTile, Row, RowText, ScrollBody, Text } from '@shopbell/design';
import type { ReactElement } from 'react';

import { counted } from '../common/words';
import { useRouter } from '../navigation/routes';
import { useProject } from '../projects/currentProject';
import { DetailPage } from '../projects/DetailPage';
import { WhenLoaded } from '../projects/WhenLoaded';
import { timezoneName } from '../projects/timezoneName';
import { ChannelsPanel } from '../settings/ChannelsPanel';
import { HoursSummary } from '../settings/HoursSummary';
import { SentenceTester } from '../settings/SentenceTester';
import { Fact, SettingsPanel } from '../settings/SettingsPanel';
import { useRecord, useUser } from '../state/queries';

export function SettingsScreen(): ReactElement {
  const router = useRouter();
  const { isSuperAdmin } = useUser();
  const read = useRecord(endpoints.settings.get, { id: useProject().id });
  return (
    <WhenLoaded title="Settings" read={read} data={read.data}>
      {(settings) => (
        <DetailPage title="Settings" subtitle={settings.name} read={read}>
          <ScrollBody>
            <SettingsPanel title="Project" onEdit={() => router.navigate('ProjectDetails')}>
              <Fact label="Name">{settings.name}</Fact>
              <Fact label="Time zone">{timezoneName(settings.timezone)}</Fact>
            </SettingsPanel>
            <SettingsPanel title="Handoffs" onEdit={() => router.navigate('HandoffRules')}>
              <Fact label="Keywords">{settings.handoffKeywords.join(', ') || 'None'}</Fact>
              <Fact label="Rings again after">
                {counted(settings.remindAfterSeconds, 'second')}
              </Fact>
              <Text variant="small" tone="muted">
                A customer who asks for a person is handed off even without a keyword.
              </Text>
            </SettingsPanel>
            <SentenceTester />
            <SettingsPanel title="Business hours" onEdit={() => router.navigate('BusinessHours')}>
              <HoursSummary hours={settings.businessHours} />
            </SettingsPanel>
            <ChannelsPanel />
            {isSuperAdmin && (
              <Row spokenLabel="Platform" onPress={() => router.navigate('Platform')}>
                <IconTile name="plug" size={36} />
                <RowText title="Platform" detail="API key and webhook" />
                <Icon name="chevron-right" tone="muted" />
              </Row>
            )}
          </ScrollBody>
        </DetailPage>
      )}
    </WhenLoaded>
  );
}
