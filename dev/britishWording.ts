import { createInstance } from 'i18next';
import { en } from '../mobile/src/i18n/en';
import { createFormat } from '../mobile/src/i18n/format';
import { createWording } from '../mobile/src/screens/export/createWording';
import { britishLocale } from './standIns/britishLocale';

/** The wording of a report from a British phone, for use outside the app. */
export async function britishWording() {
  const t = await createInstance().init({
    lng: 'en',
    resources: { en: { translation: en } },
  });
  return createWording(britishLocale, createFormat(britishLocale, 'GBP', t), t);
}
