import { endpoints } from '@shopbell/contracts';
import { Button, EmptyState, Footer, IconButton, space, SwitchRow } from '@shopbell/design';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSignOut } from '../auth/useSignOut';
import { PagedList } from '../common/PagedList';
import { useRouter } from '../navigation/routes';
import { DetailPage } from '../projects/DetailPage';
import { ProjectRow } from '../projects/ProjectRow';
import { useIsOnline } from '../state/connectivity';
import { useList, useUser } from '../state/queries';

// Only the open project sends events, so the others' handoff counts are asked for.
const RECOUNT_MS = 5000;

export function ProjectsScreen(): ReactElement {
  const router = useRouter();
  const { isSuperAdmin, email } = useUser();
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  const [includeArchived, setIncludeArchived] = useState(false);
  const projects = useList(endpoints.projects.list, { query: { includeArchived } }, RECOUNT_MS);

  const empty = isSuperAdmin ? (
    <EmptyState
      icon="folder"
      title="Create your first project"
      hint="A project is one business, with its channels and its team."
    />
  ) : (
    <EmptyState icon="folder" title="No projects yet. Ask an admin to invite you." />
  );
  return (
    <DetailPage
      title="Projects"
      subtitle={email}
      actions={<IconButton icon="log-out" label="Sign out" onPress={signOut} />}
      read={projects.query}
    >
      <View style={styles.toggle}>
        <SwitchRow label="Show archived" value={includeArchived} onChange={setIncludeArchived} />
      </View>
      <PagedList list={projects} row={ProjectRow} empty={empty} />
      {isSuperAdmin && (
        <Footer>
          <Button
            icon="plus"
            label="New project"
            disabled={!isOnline}
            onPress={() => router.navigate('NewProject')}
          />
        </Footer>
      )}
    </DetailPage>
  );
}

const styles = StyleSheet.create({
  toggle: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
