import {
  Button,
  Column,
  IconTile,
  ScrollBody,
  space,
  Text,
  type TextFieldProps,
} from '@shopbell/design';
import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormText, type FieldProps } from '../forms/fields';

interface DoorwayProps<Typed extends FieldValues, Parsed> {
  title: string;
  message: string;
  field: FieldProps<Typed, Parsed> & TextFieldProps;
  submitLabel: string;
  children?: ReactNode;
}

/** One step on the way in: a question, its one field and its button. */
export function Doorway<Typed extends FieldValues, Parsed>(
  props: DoorwayProps<Typed, Parsed>,
): ReactElement {
  const { title, message, field, submitLabel, children } = props;
  const { submit } = field.form;
  return (
    <ScrollBody contentContainerStyle={styles.body}>
      <IconTile name="concierge-bell" tone="waiting" size={64} />
      <Column gap="xs">
        <Text role="heading" variant="figure">
          {title}
        </Text>
        <Text tone="soft">{message}</Text>
      </Column>
      <Column>
        <FormText
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={() => void submit.run()}
          {...field}
        />
        <Button label={submitLabel} busy={submit.isBusy} onPress={submit.run} />
        {children}
      </Column>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: space.xl, justifyContent: 'center', padding: space.xl },
});
