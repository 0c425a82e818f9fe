import { getLocales } from 'expo-localization';

const [preferred] = getLocales();

export const deviceLocale: string = preferred.languageTag;

/** Decides the paper size and how phone numbers are read. */
export const deviceRegion: string = preferred.regionCode ?? 'US';
