import { mdiImagePlusOutline } from '@mdi/js';
import {
  MAX_PHOTO_CREDIT_LENGTH,
  PHOTO_MIME_TYPES,
  type PhotoFields,
  uploadPhoto,
} from '@spokeway/core/backOffice/photos';
import { createTextRule } from '@spokeway/core/backOffice/useEditorForm';
import { getErrorText } from '@spokeway/core/format/getErrorText';
import { useAppDispatch } from '@spokeway/core/store/hooks';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Row } from '../../components/common/Stack';
import { FieldGroup, FormText } from './fields';
import { FileButton } from './FileButton';
import styles from './Pictures.module.css';

/** Uploads a photo as soon as it is chosen. Saving the form attaches it. */
export function PhotoGroup<Fields extends PhotoFields>(props: { control: Control<Fields> }) {
  // `Control` is invariant, although only the photo's fields are used here.
  const control = props.control as unknown as Control<PhotoFields>;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isUploading, setIsUploading] = useState(false);
  const [uploadError, setUploadError] = useState<string>();
  const { field, fieldState } = useController({
    control,
    name: 'photo',
    rules: { validate: () => !isUploading || t('backOffice.photo.stillUploading') },
  });
  const photo = field.value;

  function uploadFile(file: File) {
    setIsUploading(true);
    setUploadError(undefined);
    void dispatch(uploadPhoto(file))
      .then(field.onChange, (error: unknown) => setUploadError(getErrorText(t, error)))
      .finally(() => setIsUploading(false));
  }

  return (
    <>
      <FieldGroup
        label={t('backOffice.photo.title')}
        hint={photo ? undefined : t('backOffice.photo.hint')}
        error={isUploading ? fieldState.error?.message : uploadError}
      >
        {photo && (
          <img src={photo.url} alt={t('backOffice.photo.preview')} className={styles.photo} />
        )}
        <Row>
          <FileButton
            icon={mdiImagePlusOutline}
            accept={PHOTO_MIME_TYPES.join()}
            isLoading={isUploading}
            onFile={uploadFile}
          >
            {t(photo ? 'backOffice.photo.replace' : 'backOffice.photo.add')}
          </FileButton>
          {photo && (
            <Button variant="text" onClick={() => field.onChange(null)}>
              {t('backOffice.photo.remove')}
            </Button>
          )}
        </Row>
      </FieldGroup>
      {photo && (
        <FormText
          control={control}
          name="photoCredit"
          label={t('backOffice.photo.credit')}
          validate={createTextRule(t, MAX_PHOTO_CREDIT_LENGTH)}
        />
      )}
    </>
  );
}
