import { useToast } from '@shopbell/design';
import { useEffect } from 'react';

import { useRouter } from '../navigation/routes';

export const NOT_AVAILABLE = 'Not available';

/** In place of something that the user cannot open: says so, and lands on Overview. */
export function NotAvailable(): null {
  const router = useRouter();
  const toast = useToast();
  useEffect(() => {
    toast.problem(NOT_AVAILABLE);
    // On a first render the navigator takes actions only once its own effects have run.
    const timer = setTimeout(() => router.popTo('Tabs', { screen: 'Overview' }));
    return () => clearTimeout(timer);
  }, [router, toast]);
  return null;
}
