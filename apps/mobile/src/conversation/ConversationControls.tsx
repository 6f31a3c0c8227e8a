import { canMove, type Conversation } from '@shopbell/contracts';
import { Button, Footer, Line, space, Strip } from '@shopbell/design';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Composer } from '../replies/Composer';
import { ReplyWindowNote } from '../replies/ReplyWindowNote';
import { useAccount } from '../state/contexts';
import { HandoffCard } from './HandoffCard';
import { operatorMoves, type MoveButton } from './useMoves';

interface ControlsProps {
  conversation: Conversation;
  moveButton: MoveButton;
}

export function ConversationControls({ conversation, moveButton }: ControlsProps): ReactElement {
  const { status, assigneeId, assigneeName } = conversation;
  const isColleagues = useAccount().userId !== assigneeId && status === 'human';
  return (
    <>
      <ScrollView style={styles.moves} keyboardShouldPersistTaps="handled">
        <ReplyWindowNote conversation={conversation} />
        {isColleagues && <Strip icon="hand" tone="accent" text={`Taken by ${assigneeName}`} />}
        <View style={styles.inset}>
          {status === 'handoff' ? (
            <HandoffCard conversation={conversation} moveButton={moveButton} />
          ) : (
            <Line wraps>
              {operatorMoves
                .filter((move) => canMove(status, move))
                .map((move) => (
                  <Button
                    key={move}
                    {...moveButton(move)}
                    fills
                    compact
                    kind={move === 'take' ? 'primary' : 'outlined'}
                  />
                ))}
            </Line>
          )}
        </View>
      </ScrollView>
      <Footer>
        <Composer conversation={conversation} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  // With large text on a small phone this part scrolls, and the thread keeps some room.
  moves: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  inset: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
