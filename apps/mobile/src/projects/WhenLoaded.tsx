import { ScrollBody } from '@shopbell/design';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { isGone } from '../api/ApiError';
import { Pending } from '../common/Pending';
import { DetailPage } from './DetailPage';
import { NotAvailable } from './NotAvailable';

interface WhenLoadedProps<Data> {
  title: string;
  read: Pick<UseQueryResult, 'error' | 'isFetching' | 'refetch'>;
  data: Data | undefined;
  children(data: Data): ReactElement;
}

/** For a screen about one record: a page that stands in until it has loaded, or if it is gone. */
export function WhenLoaded<Data>({
  title,
  read,
  data,
  children,
}: WhenLoadedProps<Data>): ReactElement {
  if (isGone(read.error)) return <NotAvailable />;
  if (data !== undefined) return children(data);
  return (
    <DetailPage title={title}>
      <ScrollBody>
        <Pending read={read} />
      </ScrollBody>
    </DetailPage>
  );
}
