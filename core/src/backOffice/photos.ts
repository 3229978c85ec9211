import { toApiError } from '../api/apiError';
import type { Photo } from '../api/generated';
import type { AppThunk } from '../store/createStore';

export const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
export const MAX_PHOTO_CREDIT_LENGTH = 200;
const MAX_PHOTO_BYTES = 10_000_000;
const UPLOAD_TIMEOUT_MS = 180_000;

export interface PhotoFields {
  /** A photo that is stored already has no `id`. */
  photo: { id?: string; url: string } | null;
  photoCredit: string;
}

export function toPhotoFields(url?: string | null, credit?: string | null): PhotoFields {
  return { photo: url ? { url } : null, photoCredit: credit ?? '' };
}

/** Undefined keeps the stored photo, and null removes it. */
export function toPhotoId(photo: PhotoFields['photo'] | undefined): string | null | undefined {
  return photo === null ? null : photo?.id;
}

/** The generated endpoint can send neither a form nor for longer than the default timeout. */
export function uploadPhoto(file: { size: number }): AppThunk<Promise<Photo>> {
  return async (_dispatch, _getState, { httpClient }) => {
    if (file.size > MAX_PHOTO_BYTES) {
      const message = `size=${file.size} exceeds the limit ${MAX_PHOTO_BYTES}`;
      throw Object.assign(new Error(message), { code: 'photo_too_large' });
    }
    const options = { timeout: UPLOAD_TIMEOUT_MS };
    const { data } = await httpClient
      .postForm<Photo>('/back-office/photos', { file }, options)
      .catch((error: unknown) => Promise.reject(toApiError(error)));
    return data;
  };
}
