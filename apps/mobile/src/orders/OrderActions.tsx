import { canCancelOrder, endpoints, nextOrderStatus, type Order } from '@shopbell/contracts';
import { Button, Dialog, Footer, Text } from '@shopbell/design';
import { useState, type ReactElement } from 'react';

import { messageOf, refuseField } from '../api/ApiError';
import { useStep } from '../common/useAction';
import { FormText } from '../forms/fields';
import { useServerForm } from '../forms/useServerForm';
import { useCanWrite } from '../projects/currentProject';
import { useAccount } from '../state/contexts';
import { useRefresh } from '../state/useRefresh';
import { orderLooks } from './statusLook';

function CancelDialog({ order, onDone }: { order: Order; onDone(): void }): ReactElement {
  const { api, cache } = useAccount();
  const form = useServerForm({
    schema: endpoints.orders.cancel.body,
    values: { reason: '' },
    async save(body) {
      // A toast would be hidden behind the dialog, so every failure goes under the field.
      const cancelled = await api.orders
        .cancel({ id: order.id, body })
        .catch((error: unknown) => refuseField('reason', messageOf(error)));
      cache.put('order:updated', cancelled);
      return onDone;
    },
  });
  return (
    <Dialog
      title={`Cancel order #${order.number}?`}
      message="This cannot be undone."
      onDismiss={onDone}
    >
      <FormText form={form} name="reason" label="Reason" autoFocus />
      <Button
        kind="danger"
        label="Cancel order"
        busy={form.submit.isBusy}
        onPress={form.submit.run}
      />
      <Button kind="bare" label="Keep order" onPress={onDone} />
    </Dialog>
  );
}

export function OrderActions({ order }: { order: Order }): ReactElement | null {
  const { api, cache } = useAccount();
  const refresh = useRefresh();
  const canWrite = useCanWrite();
  const [isCancelling, setCancelling] = useState(false);
  const advance = useStep(async () => {
    try {
      cache.put(
        'order:updated',
        await api.orders.advance({ id: order.id, body: { from: order.status } }),
      );
    } catch (error) {
      void refresh(endpoints.orders.get);
      throw error;
    }
  });

  const next = nextOrderStatus[order.status];
  if (!next) return null;
  return (
    <Footer>
      <Text variant="caption" tone="muted" centered>
        Next: {orderLooks[next].label}
      </Text>
      <Button
        label="Next status"
        busy={advance.isBusy}
        disabled={!canWrite}
        onPress={advance.run}
      />
      {canCancelOrder(order.status) && (
        <Button
          kind="danger"
          label="Cancel"
          disabled={!canWrite}
          onPress={() => setCancelling(true)}
        />
      )}
      {isCancelling && <CancelDialog order={order} onDone={() => setCancelling(false)} />}
    </Footer>
  );
}
