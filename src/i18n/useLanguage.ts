import { useTranslation } from 'react-i18next';
import type { Language } from '../domain/language';

export function useLanguage() {
  return useTranslation().i18n.language as Language;
}
