import { type AreaType, areaTypeSchema } from '@spruceline/contract';
import { useTranslation } from 'react-i18next';
import type { ChipOption } from '../ui/Chip';
import { AREA_ICONS } from '../ui/domainIcons';

export function useAreaTypeOptions(): ChipOption<AreaType>[] {
  const { t } = useTranslation();
  return areaTypeSchema.options.map(value => ({
    value,
    label: t(`areaType.${value}`),
    icon: AREA_ICONS[value],
  }));
}
