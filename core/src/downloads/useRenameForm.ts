import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { removeGpxExtension, toGpxFileName } from '../gpx/fileName';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { Download } from './download';
import { renameDownload } from './downloadActions';
import { getDownloadErrorText } from './downloadError';
import type { DownloadServices } from './downloadServices';
import { selectDownloads } from './downloadsSlice';

/** `hint` previews the file name when a collision or an illegal character changes it. */
export function useRenameForm(services: DownloadServices, download: Download, onSaved: () => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const downloads = useAppSelector(selectDownloads) ?? [];
  const [input, setInput] = useState<{ name: string; errorText?: string }>({
    name: removeGpxExtension(download.fileName),
  });
  const [isSubmitting, setIsSubmitting] = useState(false);

  const title = removeGpxExtension(input.name.trim());
  const takenNames = downloads.filter(({ id }) => id !== download.id).map(item => item.fileName);
  const fileName = toGpxFileName(title, takenNames);
  const isAltered = title !== '' && removeGpxExtension(fileName) !== title;

  function submit() {
    if (title === '') {
      setInput({ ...input, errorText: t('downloads.nameRequired') });
      return;
    }
    setIsSubmitting(true);
    dispatch(renameDownload(services, download, title)).then(onSaved, (error: unknown) => {
      setInput(current => ({ ...current, errorText: getDownloadErrorText(t, error) }));
      setIsSubmitting(false);
    });
  }

  return {
    ...input,
    hint: isAltered ? t('downloads.savedAs', { fileName }) : undefined,
    isSubmitting,
    setName: (name: string) => setInput({ name }),
    submit,
  };
}
