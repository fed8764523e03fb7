import type { AreaType } from '@spruceline/contract';
import { partition } from 'es-toolkit';
import { type FormikProps, getIn } from 'formik';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout/Row';
import { AreaFoldingRow } from '../../components/sites/AreaFoldingRow';
import { useAreaTypeOptions } from '../../components/sites/useAreaTypeOptions';
import { BarRow } from '../../components/ui/BarRow';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { Field } from '../../components/ui/Field';
import { SectionCard } from '../../components/ui/SectionCard';
import { useTaskTemplates } from '../../data/customers/useTaskTemplates';
import { useDevice } from '../../device/DeviceContext';
import { SPACE } from '../../theme/metrics';
import { AreaFields } from './AreaFields';
import {
  type AreaValues,
  getUnusedAreaName,
  type SiteFormValues,
} from './siteFormValues';

interface Props {
  form: FormikProps<SiteFormValues>;
  initialAreaId: string | undefined;
}

export function AreasSection({ form, initialAreaId }: Props): ReactNode {
  const { t } = useTranslation(['records', 'common']);
  const device = useDevice();
  const { templates } = useTaskTemplates();
  const typeOptions = useAreaTypeOptions();
  const [expandedId, setExpandedId] = useState(initialAreaId);
  const { areas } = form.values;
  const [archivedAreas, activeAreas] = partition(areas, area => area.archived);

  function setAreas(newAreas: AreaValues[]): void {
    void form.setFieldValue('areas', newAreas);
  }

  /** Inserts or moves `area` so that it is at `index`. */
  function insertArea(area: AreaValues, index: number): void {
    const otherAreas = areas.filter(({ id }) => id !== area.id);
    setAreas([...otherAreas.slice(0, index), area, ...otherAreas.slice(index)]);
  }

  function addArea(
    { name, type, defaultTasks }: Omit<AreaValues, 'id' | 'archived'>,
    index: number,
  ): void {
    insertArea(
      {
        id: device.createId(),
        name: getUnusedAreaName(name, activeAreas),
        type,
        defaultTasks,
        archived: false,
      },
      index,
    );
  }

  function addAreaFromTemplate(type: AreaType, name: string): void {
    const defaultTasks =
      templates.find(template => template.areaType === type)?.tasks ?? [];
    addArea({ name, type, defaultTasks }, activeAreas.length);
  }

  return (
    <SectionCard title={t('area.title')} caption={t('area.order')}>
      {activeAreas.map((area, index) => {
        const storedArea = form.initialValues.areas.find(
          ({ id }) => id === area.id,
        );
        const hasError =
          form.submitCount > 0 &&
          getIn(form.errors, `areas.${index}`) !== undefined;
        return (
          <AreaFoldingRow
            key={area.id}
            area={area}
            expanded={area.id === expandedId || hasError}
            onToggle={() =>
              setExpandedId(area.id === expandedId ? undefined : area.id)
            }
            canMoveUp={index > 0}
            canMoveDown={index < activeAreas.length - 1}
            onMove={offset => insertArea(area, index + offset)}
          >
            <AreaFields
              form={form}
              index={index}
              area={area}
              templates={templates}
              onFocus={() => setExpandedId(area.id)}
            />
            <Row wrap justify="space-between">
              <Button
                compact
                variant="text"
                icon="clone"
                label={t('area.duplicate')}
                onPress={() => addArea(area, index + 1)}
              />
              {storedArea ? (
                <Button
                  compact
                  variant="dangerText"
                  icon="box-archive"
                  label={t('area.archive')}
                  onPress={() =>
                    insertArea({ ...storedArea, archived: true }, areas.length)
                  }
                />
              ) : (
                <Button
                  compact
                  variant="dangerText"
                  icon="trash"
                  label={t('common:actions.remove')}
                  onPress={() =>
                    setAreas(areas.filter(other => other !== area))
                  }
                />
              )}
            </Row>
          </AreaFoldingRow>
        );
      })}
      {archivedAreas.map(area => (
        <BarRow
          key={area.id}
          color="inkMuted"
          title={area.name}
          caption={t('field.archived')}
          actions={
            <Button
              compact
              variant="text"
              label={t('site.restore')}
              aria-label={t('area.restore', { name: area.name })}
              onPress={() =>
                insertArea({ ...area, archived: false }, activeAreas.length)
              }
            />
          }
        />
      ))}
      <Field label={t('area.add')} hint={t('area.addHint')} style={styles.add}>
        <ChipGroup role="group" aria-label={t('area.add')}>
          {typeOptions.map(({ value, label }) => (
            <Chip
              key={value}
              icon="plus"
              label={label}
              onPress={() => addAreaFromTemplate(value, label)}
            />
          ))}
        </ChipGroup>
      </Field>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  add: { marginTop: SPACE.xs },
});
