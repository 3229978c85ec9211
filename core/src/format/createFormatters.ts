import type { Language } from '../i18n/languages';

/** A figure and its unit, for layouts that style them differently. */
export interface Quantity {
  value: string;
  unit: string;
}

type Instant = string | number | Date;

// Both locales use the 24-hour clock of timetables and signs.
const LOCALES: Record<Language, string> = { en: 'en-GB', de: 'de-DE' };
const NO_BREAK_SPACE = '\u00A0';

function joinQuantity({ value, unit }: Quantity): string {
  return `${value}${NO_BREAK_SPACE}${unit}`;
}

function createNumberFormatters(locale: string) {
  const integerFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 0 });
  const decimalFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  return {
    // `|| 0` turns a negative zero, which would print its sign, into zero.
    formatInteger: (value: number) => integerFormat.format(Math.round(value) || 0),
    formatDecimal: (value: number) => decimalFormat.format(value),
    /** `fraction` runs from 0 to 1. */
    formatPercent: (fraction: number) => percentFormat.format(fraction),
  };
}

function createQuantityFormatters(locale: string) {
  const numberFormatters = createNumberFormatters(locale);
  const { formatInteger, formatDecimal } = numberFormatters;

  /** Steps of 10 m below 1 km, of 0.1 km below 100 km, and of 1 km above. */
  function getDistanceQuantity(distanceM: number): Quantity {
    const roundedM = Math.round(distanceM / 10) * 10;
    if (roundedM < 1000) {
      return { value: formatInteger(roundedM), unit: 'm' };
    }
    const formatKilometers = distanceM < 99_950 ? formatDecimal : formatInteger;
    return { value: formatKilometers(distanceM / 1000), unit: 'km' };
  }

  function getDurationQuantity(durationS: number): Quantity {
    const minutes = durationS > 0 ? Math.max(Math.round(durationS / 60), 1) : 0;
    const value = `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
    return { value, unit: 'h' };
  }

  function getElevationQuantity(elevationM: number): Quantity {
    return { value: formatInteger(elevationM), unit: 'm' };
  }

  function getFileSizeQuantity(sizeBytes: number): Quantity {
    const sizeKb = Math.ceil(sizeBytes / 1000);
    return sizeKb < 1000
      ? { value: formatInteger(sizeKb), unit: 'kB' }
      : { value: formatDecimal(sizeKb / 1000), unit: 'MB' };
  }

  return {
    ...numberFormatters,
    getDistanceQuantity,
    getDurationQuantity,
    getElevationQuantity,
    getSpeedQuantity: (speedMps: number): Quantity => ({
      value: formatInteger(speedMps * 3.6),
      unit: 'km/h',
    }),
    formatDistance: (distanceM: number) => joinQuantity(getDistanceQuantity(distanceM)),
    formatDuration: (durationS: number) => joinQuantity(getDurationQuantity(durationS)),
    formatElevation: (elevationM: number) => joinQuantity(getElevationQuantity(elevationM)),
    formatFileSize: (sizeBytes: number) => joinQuantity(getFileSizeQuantity(sizeBytes)),
    formatRating: formatDecimal,
  };
}

/** `timeZone` is an IANA name and defaults to the device's zone. */
function createInstantFormatter(locale: string, options: Intl.DateTimeFormatOptions) {
  // Constructing an Intl.DateTimeFormat is too slow to repeat for each row of a list.
  const formatsByTimeZone = new Map<string | undefined, Intl.DateTimeFormat>();
  return (instant: Instant, timeZone?: string): string => {
    const format =
      formatsByTimeZone.get(timeZone) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone });
    formatsByTimeZone.set(timeZone, format);
    return format.format(new Date(instant));
  };
}

export function createFormatters(language: Language) {
  const locale = LOCALES[language];
  return {
    ...createQuantityFormatters(locale),
    formatTime: createInstantFormatter(locale, { hour: '2-digit', minute: '2-digit' }),
    formatWeekday: createInstantFormatter(locale, { weekday: 'short' }),
    formatDate: createInstantFormatter(locale, { day: 'numeric', month: 'short', year: 'numeric' }),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
