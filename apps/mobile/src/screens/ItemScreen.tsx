import { endpoints } from '@shopbell/contracts';
import type { ReactElement } from 'react';

import { ItemForm } from '../catalog/ItemForm';
import type { ScreenProps } from '../navigation/routes';
import { WhenLoaded } from '../projects/WhenLoaded';
import { useRecord } from '../state/queries';

export function NewItemScreen({ route }: ScreenProps<'NewItem'>): ReactElement {
  return <ItemForm type={route.params.type} />;
}

export function ItemScreen({ route }: ScreenProps<'Item'>): ReactElement {
  const read = useRecord(endpoints.catalog.get, { id: route.params.id });
  return (
    <WhenLoaded title="Catalog" read={read} data={read.data}>
      {(item) => <ItemForm type={item.type} item={item} />}
    </WhenLoaded>
  );
}
