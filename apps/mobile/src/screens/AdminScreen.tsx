import { endpoints } from '@shopbell/contracts';
import { Button, EmptyState, Footer } from '@shopbell/design';
import type { ReactElement } from 'react';

import { PagedList } from '../common/PagedList';
import { MemberRow } from '../members/MemberRow';
import { useRouter } from '../navigation/routes';
import { useCanWrite, useProject } from '../projects/currentProject';
import { DetailPage } from '../projects/DetailPage';
import { useList } from '../state/queries';

export function AdminScreen(): ReactElement {
  const router = useRouter();
  const { id, name } = useProject();
  const members = useList(endpoints.members.list, { id });
  return (
    <DetailPage title="Admin" subtitle={`Members of ${name}`} read={members.query}>
      <PagedList
        standsAlone
        list={members}
        row={MemberRow}
        empty={<EmptyState icon="users" title="No members yet" />}
      />
      <Footer>
        <Button
          icon="mail"
          label="Invite a member"
          disabled={!useCanWrite()}
          onPress={() => router.navigate('Invite')}
        />
      </Footer>
    </DetailPage>
  );
}
