import { type EditorSight, useGetEditorSightQuery } from '@spokeway/core/api/generated';
import { createTextRule } from '@spokeway/core/backOffice/useEditorForm';
import {
  MAX_SIGHT_TEXT_LENGTHS,
  SIGHT_SUBCATEGORIES,
  type SightFields,
  useSightForm,
} from '@spokeway/core/backOffice/useSightForm';
import { useMemo } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Select } from '../../components/common/Field';
import { EditorMap } from '../components/EditorMap';
import { FormSwitch, FormText, PositionGroup } from '../components/fields';
import { FormWorkspace } from '../components/FormWorkspace';
import { FRESH_ITEM_OPTIONS, ItemLoader, useItemId } from '../components/ItemLoader';
import { PhotoGroup } from '../components/PhotoGroup';
import { getSectionPath } from '../paths';

/** Keeps the marker visible at every zoom. */
const MAX_RANK = 100;

export function SightPage() {
  const query = useGetEditorSightQuery(useItemId(), FRESH_ITEM_OPTIONS);
  return (
    <ItemLoader section="sights" query={query}>
      {sight => <SightForm sight={sight} />}
    </ItemLoader>
  );
}

function SightForm({ sight }: { sight: EditorSight | undefined }) {
  const { t } = useTranslation();
  const form = useSightForm(sight);
  const { control, position } = form;
  const subcategory = useWatch({ control, name: 'subcategory' });
  const content = useMemo(() => {
    const marker = { id: 'sight', name: '', category: 'sight', subcategory, rank: MAX_RANK };
    return position.value
      ? { places: [{ ...marker, ...position.value }], selection: position.value }
      : {};
  }, [position.value, subcategory]);

  return (
    <FormWorkspace
      title={t(sight ? 'backOffice.sights.edit' : 'backOffice.sights.add')}
      listPath={getSectionPath('sights')}
      form={form}
      map={<EditorMap focus={sight} content={content} onPlace={position.onChange} />}
    >
      <PositionGroup field={position} />
      <SightTexts control={control} />
      <PhotoGroup control={control} />
      <FormSwitch control={control} name="isFeatured" label={t('backOffice.form.featured')} />
      <FormSwitch control={control} name="isHidden" label={t('backOffice.form.hidden')} />
    </FormWorkspace>
  );
}

function SightTexts({ control }: { control: Control<SightFields> }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'subcategory' });

  return (
    <>
      <FormText
        control={control}
        name="name"
        label={t('tours.form.title')}
        validate={createTextRule(t, MAX_SIGHT_TEXT_LENGTHS.name, { isRequired: true })}
      />
      <Select label={t('backOffice.sights.type')} {...field}>
        {SIGHT_SUBCATEGORIES.map(subcategory => (
          <option key={subcategory} value={subcategory}>
            {t(`route.subcategory.${subcategory}`)}
          </option>
        ))}
      </Select>
      <FormText
        isMultiline
        control={control}
        name="description"
        label={t('backOffice.form.description')}
        validate={createTextRule(t, MAX_SIGHT_TEXT_LENGTHS.description)}
      />
      <FormText
        isMultiline
        control={control}
        name="openingNotes"
        label={t('backOffice.sights.openingNotes')}
        validate={createTextRule(t, MAX_SIGHT_TEXT_LENGTHS.openingNotes)}
      />
    </>
  );
}
