import {
  SelectField,
  SwitchRow,
  TextField,
  type Option,
  type TextFieldProps,
} from '@shopbell/design';
import type { ReactElement } from 'react';
import { Controller, type FieldValues, type Path } from 'react-hook-form';

import type { ServerForm } from './useServerForm';

export interface FieldProps<Typed extends FieldValues, Parsed> {
  form: ServerForm<Typed, Parsed>;
  name: Path<Typed>;
  label: string;
}

export function FormText<Typed extends FieldValues, Parsed>(
  props: FieldProps<Typed, Parsed> & TextFieldProps,
): ReactElement {
  const { form, name, ...rest } = props;
  return (
    <Controller
      control={form.fields.control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <TextField
          {...{ ref, onBlur }}
          value={value ?? ''}
          error={fieldState.error?.message}
          onChangeText={onChange}
          {...rest}
        />
      )}
    />
  );
}

export function FormSelect<Typed extends FieldValues, Parsed>(
  props: FieldProps<Typed, Parsed> & { options: Option[]; hint?: string },
): ReactElement {
  const { form, name, ...rest } = props;
  return (
    <Controller
      control={form.fields.control}
      name={name}
      render={({ field: { value, onChange }, fieldState }) => (
        <SelectField<string> {...{ value, onChange }} error={fieldState.error?.message} {...rest} />
      )}
    />
  );
}

export function FormSwitch<Typed extends FieldValues, Parsed>(
  props: FieldProps<Typed, Parsed> & { detail?: string },
): ReactElement {
  const { form, name, ...rest } = props;
  return (
    <Controller
      control={form.fields.control}
      name={name}
      render={({ field: { value, onChange } }) => <SwitchRow {...{ value, onChange }} {...rest} />}
    />
  );
}
