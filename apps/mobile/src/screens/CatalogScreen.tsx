import { endpoints, type CatalogItem, type Partner } from '@shopbell/contracts';
import { Button, Chips, EmptyState, IconButton } from '@shopbell/design';
import type { ReactElement } from 'react';

import { ItemRow, PartnerRow } from '../catalog/rows';
import { PagedList } from '../common/PagedList';
import { SearchBar } from '../common/SearchBar';
import { optionsOf } from '../common/words';
import { useRouter, type CatalogSegment, type ScreenProps } from '../navigation/routes';
import { useCanWrite, useProject } from '../projects/currentProject';
import { TabPage } from '../projects/TabPage';
import { useList } from '../state/queries';

const segments = optionsOf<CatalogSegment>({
  product: 'Products',
  service: 'Services',
  partner: 'Partners',
});

function CatalogRow({ item }: { item: CatalogItem | Partner }): ReactElement {
  return 'price' in item ? <ItemRow item={item} /> : <PartnerRow item={item} />;
}

export function CatalogScreen({ route }: ScreenProps<'Catalog'>): ReactElement {
  const { segment = 'product', q } = route.params ?? {};
  const router = useRouter<'Catalog'>();
  const canWrite = useCanWrite();
  const type = segment === 'partner' ? undefined : segment;
  const endpoint = type ? endpoints.catalog.list : endpoints.partners.list;
  const list = useList(endpoint, { id: useProject().id, query: { type, q } });
  const add = (): void =>
    type ? router.navigate('NewItem', { type }) : router.navigate('NewPartner');

  const empty = q ? (
    <EmptyState icon="search" title={`No ${segment}s match.`} hint="Try another search." />
  ) : (
    <EmptyState
      icon={type ? 'store' : 'handshake'}
      title={`No ${segment}s yet`}
      hint={
        type ? 'The AI can offer what you add here.' : 'Keep suppliers and couriers at hand here.'
      }
    >
      <Button kind="accent" label={`Add a ${segment}`} disabled={!canWrite} onPress={add} />
    </EmptyState>
  );
  return (
    <TabPage read={list.query}>
      <SearchBar label={`Search ${segment}s`} search={q} onSearch={(q) => router.setParams({ q })}>
        <IconButton
          icon="plus"
          kind="primary"
          label={`New ${segment}`}
          disabled={!canWrite}
          onPress={add}
        />
      </SearchBar>
      <Chips
        label="Kind"
        options={segments}
        value={segment}
        onChange={(segment) => router.setParams({ segment, q: undefined })}
      />
      <PagedList key={[segment, q].join()} list={list} row={CatalogRow} empty={empty} />
    </TabPage>
  );
}
