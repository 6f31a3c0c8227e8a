import { Screen, TopBar } from '@shopbell/design';
import type { ReactElement, ReactNode } from 'react';

import type { Read } from '../common/ConnectionStrip';
import { useRouter } from '../navigation/routes';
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
