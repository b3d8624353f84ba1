import {createContext, useContext, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Units} from '@dive/domain/models/account';
import {createFormat, type Format} from './createFormat';

export const UnitsContext = createContext<Units>('metric');

export function useFormat(): Format {
  const {t, i18n} = useTranslation();
  const units = useContext(UnitsContext);
  const locale = i18n.language;
  return useMemo(() => createFormat(locale, units, t), [locale, units, t]);
}
