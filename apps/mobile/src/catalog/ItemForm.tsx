import { catalogItemInput, endpoints, type CatalogItem, type ItemType } from '@shopbell/contracts';
import { Column, Line, useDialogs } from '@shopbell/design';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { hasCode } from '../api/ApiError';
import { useAction } from '../common/useAction';
import { FormSelect, FormSwitch, FormText } from '../forms/fields';
import { FormPage } from '../forms/FormPage';
import { useServerForm } from '../forms/useServerForm';
import { useRouter } from '../navigation/routes';
import { useProject } from '../projects/currentProject';
import { useAccount } from '../state/contexts';
import { useList, useRecord } from '../state/queries';
import { useRefresh } from '../state/useRefresh';
import { DeleteButton } from './DeleteButton';
import { PhotoField } from './PhotoField';

function DeleteItem({
  item,
  onDone,
}: {
  item: CatalogItem;
  onDone(): Promise<void>;
}): ReactElement {
  const { id, name, available } = item;
  const { api } = useAccount();
  const dialogs = useDialogs();
  const markUnavailable = useAction(async () => {
    await api.catalog.update({ id, body: { available: false } });
    await onDone();
  });

  async function remove(): Promise<void> {
    try {
      await api.catalog.remove({ id });
      await onDone();
    } catch (error) {
      if (!hasCode(error, 'in_open_order')) throw error;
      dialogs.ask({
        title: 'It is in an open order',
        message: error.message,
        choices: [
          available && { label: 'Mark unavailable', kind: 'primary', onPress: markUnavailable.run },
        ],
      });
    }
  }

  return <DeleteButton name={name} remove={remove} />;
}

export function ItemForm({ type, item }: { type: ItemType; item?: CatalogItem }): ReactElement {
  const { api } = useAccount();
  const { id } = useProject();
  const router = useRouter();
  const refresh = useRefresh();
  const [uploaded, setUploaded] = useState<number>();
  const currencies = useRecord(endpoints.system.choices, {}, { staleTime: Infinity }).data
    ?.currencies;
  const [latest] = useList(endpoints.catalog.list, { id, query: { limit: 1 } }).items;

  const blank = { type, name: '', description: '', price: '', available: true, photoUrl: null };
  const form = useServerForm({
    schema: catalogItemInput,
    values: item ?? { ...blank, currency: latest?.currency ?? 'EUR' },
    async save(body, edits) {
      await (item
        ? api.catalog.update({ id: item.id, body: edits })
        : api.catalog.create({ id, body }));
      await refresh(endpoints.catalog.list, endpoints.catalog.get);
      return router.goBack;
    },
  });

  async function backToList(): Promise<void> {
    await refresh(endpoints.catalog.list);
    form.leave(router.goBack);
  }

  return (
    <FormPage
      title={`${item ? 'Edit' : 'New'} ${type}`}
      form={form}
      isBlocked={uploaded !== undefined}
      actions={item && <DeleteItem item={item} onDone={backToList} />}
    >
      <FormText form={form} name="name" label="Name" autoFocus={!item} />
      <FormText form={form} name="description" label="Description" multiline />
      <Line gap="md" style={styles.money}>
        <Column fills>
          <FormText form={form} name="price" label="Price" inputMode="decimal" placeholder="0.00" />
        </Column>
        <Column fills>
          <FormSelect
            form={form}
            name="currency"
            label="Currency"
            options={(currencies ?? []).map((code) => ({ value: code, label: code }))}
          />
        </Column>
      </Line>
      <FormSwitch form={form} name="available" label="Available" detail="Customers can order it" />
      <Controller
        control={form.fields.control}
        name="photoUrl"
        render={({ field: { value, onChange }, fieldState }) => (
          <PhotoField
            photoUrl={value}
            error={fieldState.error?.message}
            progress={uploaded}
            onProgress={setUploaded}
            onChange={onChange}
          />
        )}
      />
    </FormPage>
  );
}

const styles = StyleSheet.create({
  money: { alignItems: 'flex-start' },
});
