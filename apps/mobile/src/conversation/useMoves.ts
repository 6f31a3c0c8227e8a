import { endpoints, type Conversation } from '@shopbell/contracts';
import { useDialogs, type IconName } from '@shopbell/design';

import { useStep } from '../common/useAction';
import { useCanWrite } from '../projects/currentProject';
import { useAccount } from '../state/contexts';
import { useRefresh } from '../state/useRefresh';

const looks = {
  take: { label: 'Take over', icon: 'hand' },
  returnToAi: { label: 'Return to AI', icon: 'bot' },
  close: { label: 'Close', icon: 'circle-check' },
  reopen: { label: 'Reopen', icon: 'rotate-ccw' },
} satisfies Record<string, { label: string; icon: IconName }>;

type OperatorMove = keyof typeof looks;
export const operatorMoves = Object.keys(looks) as OperatorMove[];

/** The props of the button that makes a move. */
export type MoveButton = (move: OperatorMove) => {
  label: string;
  icon: IconName;
  disabled: boolean;
  onPress(): unknown;
};

export function useMoves(conversation: Conversation): MoveButton {
  const { id, version, assigneeId, assigneeName } = conversation;
  const { api, cache, userId } = useAccount();
  const dialogs = useDialogs();
  const refresh = useRefresh();
  const canWrite = useCanWrite();

  const action = useStep(async (move: OperatorMove) => {
    try {
      const moved = await (move === 'take'
        ? api.conversations.take({ id })
        : api.conversations[move]({ id, body: { version } }));
      cache.put('conversation:updated', moved);
    } catch (error) {
      // A refusal means that the screen had fallen behind.
      void refresh(
        endpoints.conversations.get,
        endpoints.messages.list,
        endpoints.activity.ofConversation,
      );
      throw error;
    }
  });

  function make(move: OperatorMove): unknown {
    if (assigneeId === null || assigneeId === userId) return action.run(move);
    return dialogs.ask({
      title: `${assigneeName} holds this chat`,
      message: `They may be writing to ${conversation.customerName} right now, and will no longer be able to reply.`,
      choices: [{ ...looks[move], kind: 'danger', onPress: () => action.run(move) }],
    });
  }

  return (move) => ({
    ...looks[move],
    disabled: !canWrite || action.isBusy,
    onPress: () => make(move),
  });
}
