import {
  type TourForm,
  type TourTextFieldName,
  useTourTextField,
} from '@spokeway/core/tours/useTourForm';

import { TextField } from '../common/TextField';

export function TourTextField({ form, name }: { form: TourForm; name: TourTextFieldName }) {
  const { label, value, error, onChange, onBlur } = useTourTextField(form, name);
  const isTitle = name === 'title';
  return (
    <TextField
      label={label}
      value={value}
      error={error}
      multiline={!isTitle}
      selectTextOnFocus={isTitle}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
