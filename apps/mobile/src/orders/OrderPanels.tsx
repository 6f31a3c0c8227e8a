import { channelKindNames, formatMoney, totalOf, type OrderDetail } from '@shopbell/contracts';
import {
  Badge,
  Column,
  IconTile,
  Line,
  Panel,
  Row,
  RowText,
  space,
  Text,
  themedStyles,
} from '@shopbell/design';
import type { ReactElement } from 'react';

import { CustomerAvatar } from '../common/CustomerAvatar';
import { shortestTime } from '../common/time';
import { useRouter } from '../navigation/routes';
import { useAccount } from '../state/contexts';
import { orderLooks } from './statusLook';

interface OrderProps {
  order: OrderDetail;
}

export function OrderCustomer({ order }: OrderProps): ReactElement {
  const router = useRouter();
  const { customerName, channelKind, conversationId: id } = order;
  const link = channelKind && (
    <>
      {`${channelKindNames[channelKind]} · `}
      <Text variant="caption" tone="accent">
        Open conversation
      </Text>
    </>
  );
  return (
    <Row onPress={id ? () => router.navigate('Conversation', { id }, { pop: true }) : undefined}>
      <CustomerAvatar name={customerName} channelKind={channelKind} />
      <RowText title={customerName} detail={link ?? 'No linked conversation'} />
      <Badge {...orderLooks[order.status]} />
    </Row>
  );
}

export function OrderItems({ order: { items, total, currency } }: OrderProps): ReactElement {
  return (
    <Panel title="Items" aside={items.length}>
      {items.map((line) => (
        <Line key={line.id}>
          <Column gap="none" fills>
            <Text>{line.name}</Text>
            <Text
              variant="caption"
              tone="muted"
            >{`${line.qty} × ${formatMoney(line.unitPrice, currency)}`}</Text>
          </Column>
          <Text variant="strong">{formatMoney(totalOf([line]), currency)}</Text>
        </Line>
      ))}
      <Line style={useStyles().total}>
        <Text variant="strong" fills>
          Total
        </Text>
        <Text variant="heading">{formatMoney(total, currency)}</Text>
      </Line>
    </Panel>
  );
}

export function OrderTimeline({ order: { timeline, cancelReason } }: OrderProps): ReactElement {
  const { userId } = useAccount();
  return (
    <Panel title="Timeline">
      {timeline.length === 0 ? (
        <Text variant="small" tone="muted">
          Nobody has moved this order yet.
        </Text>
      ) : (
        <Column role="list" aria-label="Timeline">
          {timeline.map(({ status, actorId, actorName, at }) => (
            <Line key={status} role="listitem" gap="md">
              {status === 'cancelled' ? (
                <IconTile name="x" tone="danger" />
              ) : (
                <IconTile name="check" tone="success" />
              )}
              <Text variant="small" tone="soft" fills>
                <Text variant="smallStrong">{orderLooks[status].label}</Text>
                {` by ${actorId === userId ? 'you' : actorName}`}
                {status === 'cancelled' && `: ${cancelReason}`}
              </Text>
              <Text variant="caption" tone="muted">
                {shortestTime(at)}
              </Text>
            </Line>
          ))}
        </Column>
      )}
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  total: { borderColor: colors.line, borderTopWidth: 1, paddingTop: space.md },
}));
