import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/office/LinkRow';
import { SectionCard } from '../../components/ui/SectionCard';
import { type LinkName, useAdminLinks } from './useAdminLinks';

interface Props {
  title: string;
  names: LinkName[];
}

export function LinkSection({ title, names }: Props): ReactNode {
  const { t } = useTranslation('office');
  const links = useAdminLinks();
  return (
    <SectionCard title={title}>
      {names.map(name => (
        <LinkRow
          key={name}
          {...links[name]}
          title={t(`link.${name}.title`)}
          caption={t(`link.${name}.caption`)}
        />
      ))}
    </SectionCard>
  );
}
