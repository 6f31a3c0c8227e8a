import { Screen, ScrollBody, TopBar } from '@shopbell/design';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { isGone } from '../api/ApiError';
import type { Read } from '../common/ConnectionStrip';
import { Pending } from '../common/Pending';
import { useRouter } from '../navigation/routes';
import { NotAvailable } from './NotAvailable';
import { StatusStrips } from './StatusStrips';

interface DetailPageProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  actions?: ReactNode;
  read?: Read;
  children: ReactNode;
}

/** The frame of a screen that is opened on top of another. */
export function DetailPage({ actions, read, children, ...bar }: DetailPageProps): ReactElement {
  const router = useRouter();
  return (
    <Screen>
      <TopBar {...bar} onBack={router.canGoBack() ? router.goBack : undefined}>
        {actions}
      </TopBar>
      <StatusStrips read={read} />
      {children}
    </Screen>
  );
}

interface WhenLoadedProps<Data> {
  title: string;
  read: Read & Pick<UseQueryResult, 'error' | 'isFetching'>;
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
