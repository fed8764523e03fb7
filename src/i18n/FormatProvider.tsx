import { getCompanyDate, type ZoneOffset } from '@spruceline/contract';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/DeviceContext';
import { useNow } from '../hooks/useNow';
import { createFormatter } from './createFormatter';
import { selectLocale } from './languages';
import { FormatContext } from './useFormat';
import { useLanguage } from './useLanguage';

const UTC_OFFSETS: ZoneOffset[] = [];

interface Props {
  /** Undefined while signed out. */
  zoneOffsets?: readonly ZoneOffset[];
  children: ReactNode;
}

export function FormatProvider({
  zoneOffsets = UTC_OFFSETS,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const locale = selectLocale(useLanguage(), useDevice().locale);
  const today = getCompanyDate(useNow(), zoneOffsets);
  const formatter = useMemo(
    () => createFormatter(t, locale, zoneOffsets, today),
    [t, locale, zoneOffsets, today],
  );
  return <FormatContext value={formatter}>{children}</FormatContext>;
}
