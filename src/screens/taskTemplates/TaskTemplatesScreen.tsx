import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { TaskListRow } from '../../components/sites/TaskListRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { List } from '../../components/ui/List';
import { Text } from '../../components/ui/Text';
import { useTaskTemplates } from '../../data/customers/useTaskTemplates';
import { SPACE } from '../../theme/metrics';
import type { StackScreenProps } from '../../types/routes/params';

export function TaskTemplatesScreen({
  navigation,
}: StackScreenProps<'TaskTemplates'>): ReactNode {
  const { t } = useTranslation('records');
  const { templates, ...query } = useTaskTemplates();
  const addTemplate = (): void => navigation.navigate('TaskTemplateEdit');

  return (
    <Screen
      narrow
      scroll={false}
      title={t('template.title')}
      actions={
        templates.length > 0 && (
          <IconButton
            variant="primary"
            icon="plus"
            label={t('template.add')}
            onPress={addTemplate}
          />
        )
      }
    >
      <List
        query={query}
        data={templates}
        keyExtractor={template => template.id}
        ListHeaderComponent={
          templates.length > 0 ? (
            <Text color="inkMuted" style={styles.intro}>
              {t('template.intro')}
            </Text>
          ) : null
        }
        renderItem={({ item: { id, name, areaType, tasks } }) => (
          <TaskListRow
            name={name}
            areaType={areaType}
            tasks={tasks}
            onPress={() =>
              navigation.navigate('TaskTemplateEdit', { templateId: id })
            }
          />
        )}
        empty={
          <EmptyState
            icon="list-check"
            title={t('template.emptyTitle')}
            message={t('template.intro')}
            action={{
              label: t('template.add'),
              icon: 'plus',
              onPress: addTemplate,
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.lg },
});
