import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/ui/Chip';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { JobFilterBar } from './JobFilterBar';
import { countFilters, type JobFilters, NO_FILTERS } from './jobFilters';
import type { PlanningActions } from './usePlanningActions';

interface Props {
  actions: PlanningActions;
  filters: JobFilters;
  onChange: (filters: JobFilters) => void;
}

/** An active filter is always visible, so closing the filters also clears them. */
export function PhoneJobTools({
  actions,
  filters,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation('planning');
  const [isOpen, setIsOpen] = useState(false);
  const showsFilters = isOpen || countFilters(filters) > 0;

  function toggleFilters(): void {
    setIsOpen(!showsFilters);
    onChange(NO_FILTERS);
  }

  return (
    <>
      <ChipGroup>
        <Chip
          role="checkbox"
          icon="sliders"
          label={t('filter.title')}
          selected={showsFilters}
          onPress={toggleFilters}
        />
        <Chip {...actions.repeats} />
        <Chip {...actions.handOver} />
      </ChipGroup>
      {showsFilters && <JobFilterBar filters={filters} onChange={onChange} />}
    </>
  );
}
