import { channelKindNames, endpoints, type Conversation } from '@shopbell/contracts';
import { Badge, Column, Icon, Line, Row, Text } from '@shopbell/design';
import { memo } from 'react';

import { Ago } from '../common/Ago';
import { CustomerAvatar } from '../common/CustomerAvatar';
import { attachmentIcon } from '../conversation/AttachmentChip';
import { statusLooks } from '../conversation/statusLook';
import { useRouter } from '../navigation/routes';
import { useAccount } from '../state/contexts';
import { isNewer } from '../state/patchList';
import { keyOf } from '../state/queryKeys';

function previewOf(chat: Conversation, userId: string): string {
  const operator = chat.lastMessageOperatorId === userId ? 'You: ' : 'Team: ';
  const author = { customer: '', ai: 'AI: ', operator }[chat.lastMessageSender];
  return author + chat.lastMessagePreview;
}

function badgeOf({ status, assigneeId, assigneeName }: Conversation, userId: string): string {
  const { label } = statusLooks[status];
  if (!assigneeName) return label;
  return `${label} · ${assigneeId === userId ? 'You' : assigneeName.split(' ')[0]}`;
}

export const ConversationRow = memo(function ConversationRow({
  item: chat,
}: {
  item: Conversation;
}) {
  const { id, status, customerName, channelKind, handoffAt, matchedLine, lastAttachmentKind } =
    chat;
  const { userId, queryClient } = useAccount();
  const router = useRouter();
  const preview = matchedLine ?? previewOf(chat, userId);
  const badge = badgeOf(chat, userId);
  const isUnanswered = status === 'human' && chat.lastMessageSender === 'customer';

  function open(): void {
    // The row has all that the chat's header needs, so that draws at once.
    queryClient.setQueryData<Conversation>(
      keyOf(chat.projectId, endpoints.conversations.get, { id }),
      (held) => (!held || isNewer(chat, held) ? chat : undefined),
    );
    router.navigate('Conversation', { id });
  }

  const spoken = [
    customerName,
    channelKindNames[channelKind],
    badge,
    isUnanswered && 'Unanswered',
    preview,
  ];
  return (
    <Row
      waiting={status === 'handoff'}
      spokenLabel={spoken.filter(Boolean).join(', ')}
      onPress={open}
    >
      <CustomerAvatar name={customerName} channelKind={channelKind} />
      <Column gap="xs" fills>
        <Line wraps>
          <Text variant="strong" numberOfLines={1} fills>
            {customerName}
          </Text>
          {isUnanswered && (
            <Text variant="caption" tone="waiting">
              Unanswered
            </Text>
          )}
          <Ago time={handoffAt ?? chat.lastMessageAt} isWait={handoffAt !== null} />
        </Line>
        <Line gap="xs" wraps>
          {lastAttachmentKind !== null && !matchedLine && (
            <Icon name={attachmentIcon(lastAttachmentKind)} size={14} />
          )}
          <Text
            variant="small"
            tone={isUnanswered ? 'text' : 'soft'}
            numberOfLines={matchedLine ? 4 : 1}
            fills
          >
            {preview}
          </Text>
          <Badge label={badge} tone={statusLooks[status].tone} />
        </Line>
      </Column>
    </Row>
  );
});
