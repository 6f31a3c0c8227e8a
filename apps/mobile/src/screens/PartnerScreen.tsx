import { endpoints } from '@shopbell/contracts';
import type { ReactElement } from 'react';

import { PartnerForm } from '../catalog/PartnerForm';
import type { ScreenProps } from '../navigation/routes';
import { WhenLoaded } from '../projects/WhenLoaded';
import { useRecord } from '../state/queries';

export function NewPartnerScreen(): ReactElement {
  return <PartnerForm />;
}

export function PartnerScreen({ route }: ScreenProps<'Partner'>): ReactElement {
  const read = useRecord(endpoints.partners.get, { id: route.params.id });
  return (
    <WhenLoaded title="Partner" read={read} data={read.data}>
      {(partner) => <PartnerForm partner={partner} />}
    </WhenLoaded>
  );
}
