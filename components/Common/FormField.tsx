import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {TextField, type TextFieldProps} from './TextField';

interface FormFieldProps<Values extends FieldValues, Parsed>
  extends TextFieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

/** A TextField bound to a form, showing its schema's complaint. */
export const FormField = <Values extends FieldValues, Parsed>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Parsed>) => {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? fieldProps.error}
    />
  );
};
