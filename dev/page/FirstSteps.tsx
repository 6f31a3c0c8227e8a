import {
  Button,
  Column,
  IconTile,
  Line,
  ScrollBody,
  space,
  Text,
  type IconName,
} from '@shopbell/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import type { Phone } from './usePhone';
import { useSampleBakery } from './useSampleBakery';
import { useTask } from './useTask';

const steps: { icon: IconName; title: string; hint: string }[] = [
  {
    icon: 'user',
    title: 'Sign in',
    hint: 'Ada is the test super admin. Or type any address in the phone, and read its code in the mailbox.',
  },
  {
    icon: 'store',
    title: 'Open a project',
    hint: 'As Ada, tap New project in the phone. Or start with a bakery that is already busy.',
  },
  {
    icon: 'messages-square',
    title: 'Write as a customer',
    hint: 'Their chat opens here. Ask for a human, and the phone rings.',
  },
];

interface FirstStepsProps {
  phone: Phone;
}

/** Stands where the customer's window will be, until there is a project to write to. */
export function FirstSteps({ phone }: FirstStepsProps): ReactElement {
  const signIn = useTask(() => phone.signInAs('Ada'));
  const bakery = useSampleBakery(phone);
  const current = phone.status?.email ? 1 : 0;
  return (
    <Card>
      <ScrollBody contentContainerStyle={styles.body}>
        <Column gap="xs">
          <Text role="heading" aria-level={2} variant="title">
            Try a handoff
          </Text>
          <Text variant="small" tone="soft">
            The phone runs the real app on the real server. You play the team and the customer.
          </Text>
        </Column>
        {steps.map(({ icon, title, hint }, index) => (
          <Line key={title} gap="md" style={styles.step}>
            {index < current ? (
              <IconTile name="check" tone="success" size={36} />
            ) : (
              <IconTile name={icon} tone={index === current ? 'accent' : 'soft'} size={36} />
            )}
            <Column gap="xs" fills>
              <Text variant="strong" tone={index === current ? 'text' : 'muted'}>
                {`${index + 1}. ${title}`}
              </Text>
              <Text variant="small" tone={index === current ? 'soft' : 'muted'}>
                {hint}
              </Text>
            </Column>
          </Line>
        ))}
        {current === 0 ? (
          <Button
            label="Sign in as Ada"
            disabled={!phone.status}
            busy={signIn.isBusy}
            onPress={signIn.run}
          />
        ) : (
          <Button
            kind="accent"
            icon="store"
            label="Start with the sample bakery"
            busy={bakery.isBusy}
            onPress={bakery.run}
          />
        )}
      </ScrollBody>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.xl, padding: space.xl, paddingTop: space.xl },
  step: { alignItems: 'flex-start' },
});
