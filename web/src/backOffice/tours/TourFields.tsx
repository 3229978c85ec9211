import { createTextRule } from '@spokeway/core/backOffice/useEditorForm';
import {
  MAX_CITY_LENGTH,
  OPERATOR_KINDS,
  type OperatorTourFields,
} from '@spokeway/core/backOffice/useOperatorTourForm';
import { MAX_TEXT_LENGTHS } from '@spokeway/core/tours/useTourForm';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/common/SegmentedControl';
import { FormSwitch, FormText } from '../components/fields';
import { PhotoGroup } from '../components/PhotoGroup';

export function TourFields({ control }: { control: Control<OperatorTourFields> }) {
  const { t } = useTranslation();
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;

  return (
    <>
      <FormText
        control={control}
        name="title"
        label={t('tours.form.title')}
        validate={createTextRule(t, MAX_TEXT_LENGTHS.title, { isRequired: true })}
      />
      <SegmentedControl
        isLabelVisible
        label={t('backOffice.tours.kind')}
        options={OPERATOR_KINDS.map(value => ({ value, label: t(`tours.kind.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <FormText
        isMultiline
        control={control}
        name="description"
        label={t('backOffice.form.description')}
        validate={createTextRule(t, MAX_TEXT_LENGTHS.description)}
      />
      <FormText
        control={control}
        name="cityOverride"
        label={t('backOffice.tours.city')}
        hint={t('backOffice.tours.cityHint')}
        validate={createTextRule(t, MAX_CITY_LENGTH)}
      />
      <PhotoGroup control={control} />
      <FormSwitch control={control} name="isFeatured" label={t('backOffice.form.featured')} />
    </>
  );
}
