/** Apart from the form, so that a page that only shows ratings does not load react-hook-form. */
export const MAX_RATING = 5;
