import { canMove, channelKindNames, type Conversation, type Message } from '@shopbell/contracts';
import { IconButton, Text, useDialogs } from '@shopbell/design';
import type { ReactElement } from 'react';

import { CustomerAvatar } from '../common/CustomerAvatar';
import { LinkedOrders } from '../orders/LinkedOrders';
import { DetailPage } from '../projects/DetailPage';
import { useAccount } from '../state/contexts';
import type { List } from '../state/queries';
import { ConversationControls } from './ConversationControls';
import { statusLooks } from './statusLook';
import { Thread } from './Thread';
import { operatorMoves, useMoves } from './useMoves';

interface ConversationPageProps {
  conversation: Conversation;
  messages: List<Message>;
}

export function ConversationPage({ conversation, messages }: ConversationPageProps): ReactElement {
  const { id, status, customerName, customerHandle, channelKind, assigneeId } = conversation;
  const dialogs = useDialogs();
  const moveButton = useMoves(conversation);
  const holder =
    assigneeId === useAccount().userId ? 'You' : (conversation.assigneeName ?? 'Unassigned');
  const { label, tone } = statusLooks[status];

  function openMenu(): void {
    dialogs.ask({
      title: customerName,
      message: `${channelKindNames[channelKind]} · ${customerHandle}`,
      choices: operatorMoves.filter((move) => canMove(status, move)).map(moveButton),
      dismissLabel: 'Back to the chat',
    });
  }

  return (
    <DetailPage
      title={customerName}
      subtitle={
        <>
          <Text variant="caption" tone={tone}>
            {label}
          </Text>
          {` · ${holder}`}
        </>
      }
      leading={<CustomerAvatar name={customerName} channelKind={channelKind} />}
      actions={<IconButton icon="ellipsis-vertical" label="More actions" onPress={openMenu} />}
      read={messages.query}
    >
      <LinkedOrders conversationId={id} />
      <Thread conversation={conversation} messages={messages} />
      <ConversationControls conversation={conversation} moveButton={moveButton} />
    </DetailPage>
  );
}
