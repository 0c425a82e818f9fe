import { getLocales } from 'expo-localization';

import { currencyIn } from '../text/currencies';

const [preferred] = getLocales();

export const deviceLocale: string = preferred.languageTag;

/** Decides the paper size and how phone numbers are read. */
export const deviceRegion: string = preferred.regionCode ?? 'US';

export const deviceCurrency: string = preferred.currencyCode ?? currencyIn(deviceRegion);
