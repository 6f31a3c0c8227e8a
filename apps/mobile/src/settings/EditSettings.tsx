import { endpoints, type ProjectSettings, type RequestOf } from '@shopbell/contracts';
import type { ComponentType, ReactElement } from 'react';

import type { Exit } from '../forms/useServerForm';
import { useRouter } from '../navigation/routes';
import { useProject } from '../projects/currentProject';
import { WhenLoaded } from '../projects/WhenLoaded';
import { useAccount } from '../state/contexts';
import { useRecord } from '../state/queries';
import { useRefresh } from '../state/useRefresh';

export interface SettingsFormProps {
  title: string;
  settings: ProjectSettings;
  save(edits: RequestOf<typeof endpoints.settings.update>['body']): Promise<Exit>;
}

interface EditSettingsProps {
  title: string;
  form: ComponentType<SettingsFormProps>;
}

/** Loads the project's settings for a form that edits some of them. */
export function EditSettings({ title, form: Form }: EditSettingsProps): ReactElement {
  const { api } = useAccount();
  const { id } = useProject();
  const router = useRouter();
  const refresh = useRefresh();
  const read = useRecord(endpoints.settings.get, { id });

  const save: SettingsFormProps['save'] = async (body) => {
    await api.settings.update({ id, body });
    await refresh(endpoints.settings.get, endpoints.projects.get);
    return router.goBack;
  };

  return (
    <WhenLoaded title={title} read={read} data={read.data}>
      {(settings) => <Form title={title} settings={settings} save={save} />}
    </WhenLoaded>
  );
}
