import { endpoints } from '@shopbell/contracts';
import type { ReactElement } from 'react';

import { ConversationPage } from '../conversation/ConversationPage';
import type { ScreenProps } from '../navigation/routes';
import { WhenLoaded } from '../projects/WhenLoaded';
import { useList, useRecord } from '../state/queries';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const { id } = route.params;
  const read = useRecord(endpoints.conversations.get, { id });
  const messages = useList(endpoints.messages.list, { id });
  return (
    <WhenLoaded title="Conversation" read={read} data={read.data}>
      {(conversation) => (
        <ConversationPage key={id} conversation={conversation} messages={messages} />
      )}
    </WhenLoaded>
  );
}
