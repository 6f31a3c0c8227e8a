import { useDialogs } from '@shopbell/design';

import { counted } from '../common/words';
import { useRouter } from '../navigation/routes';
import { unsentCount, useReplies } from '../replies/replies';
import { useSession } from './session';

/** Signs out, after a warning if that would drop anything that the user wrote. */
export function useSignOut(): () => void {
  const session = useSession();
  const router = useRouter();
  const dialogs = useDialogs();
  const { queue, drafts } = useReplies();

  function signOut(): void {
    // The next person must not land where this one left off.
    router.reset({ routes: [{ name: 'SigningOut' }] });
    void session.signOut();
  }

  return () => {
    const atStake = [
      queue.replies.length > 0 && unsentCount(queue.replies.length),
      drafts.count > 0 && counted(drafts.count, 'draft'),
    ].filter(Boolean);
    if (atStake.length === 0) return signOut();
    dialogs.ask({
      title: 'Sign out?',
      message: `${atStake.join(' and ')} will be deleted from this device.`,
      choices: [{ label: 'Delete and sign out', kind: 'danger', onPress: signOut }],
      dismissLabel: 'Stay signed in',
    });
  };
}
