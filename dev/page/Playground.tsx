import { Chips, Column, Line, space, Strip } from '@shopbell/design';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isRefusal } from '../apiClient';
import { choose, useChoices } from './choices';
import { CustomerWindow } from './CustomerWindow';
import { FirstSteps } from './FirstSteps';
import { MailboxCard } from './MailboxCard';
import { PageColumn } from './PageColumn';
import { PhoneFrame } from './PhoneFrame';
import { useMails, useProjectView } from './serverData';
import { SignInRow } from './SignInRow';
import { Tools } from './Tools';
import { useLayout } from './useLayout';
import { usePhone } from './usePhone';

const tabs = [
  { value: 'customer', label: 'Customer' },
  { value: 'tools', label: 'Things to try' },
  { value: 'mailbox', label: 'Mailbox' },
] as const;
type Tab = (typeof tabs)[number]['value'];

export function Playground(): ReactElement {
  const { hasSecondPhone, projectId } = useChoices();
  const { hasToolsColumn } = useLayout();
  const [tab, setTab] = useState<Tab>('customer');
  const first = usePhone(1);
  const second = usePhone(2);
  const phones = hasSecondPhone ? [first, second] : [first];

  const openProjectId = first.status?.projectId;
  useEffect(() => {
    if (openProjectId) choose({ projectId: openProjectId });
  }, [openProjectId]);

  const view = useProjectView(projectId);
  const isGone = isRefusal(view.error, 'not_found');
  const project = isGone ? undefined : view.data;
  const problem = useMails().error ?? (isGone ? null : view.error);

  const panes = {
    customer: project ? <CustomerWindow project={project} /> : <FirstSteps phone={first} />,
    tools: <Tools phone={first} project={project} />,
    mailbox: <MailboxCard />,
  };

  return (
    <Column role="main">
      {problem && <Strip icon="triangle-alert" tone="danger" text={problem.message} />}
      <Line gap="lg" wraps style={styles.columns}>
        {phones.map((phone) => (
          <PageColumn key={phone.name} label={phone.name}>
            <SignInRow phone={phone} />
            <PhoneFrame phone={phone} />
          </PageColumn>
        ))}
        <PageColumn label="Stand-ins">
          {!hasToolsColumn && (
            <View style={styles.tabs}>
              <Chips<Tab> label="Show" options={tabs} value={tab} onChange={setTab} />
            </View>
          )}
          {panes[hasToolsColumn ? 'customer' : tab]}
        </PageColumn>
        {hasToolsColumn && (
          <PageColumn label="Tools">
            {panes.tools}
            {panes.mailbox}
          </PageColumn>
        )}
      </Line>
    </Column>
  );
}

const styles = StyleSheet.create({
  columns: { justifyContent: 'center' },
  // Chips bring a screen's margins with them.
  tabs: { marginHorizontal: -space.lg, marginVertical: -space.sm },
});
