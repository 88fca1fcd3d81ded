import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from '../../../components/app_context';
import {RowGroup} from '../../../components/card';
import Row from '../../../components/cells/row';
import TaskCell from '../../../components/cells/task_cell';
import {formatNumber} from '../../../i18n/formatters';
import {spacing} from '../../../theme';
import {Section} from './section';

const MAX_TASK_COUNT = 3;

/** The most urgent of a brief's `tasks`, with a link to the rest. */
export default observer(function TaskPreview({tasks}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sortedTasks = Object.values(useStore().tasks.groupTasks(tasks)).flat();
  return (
    <Section title={t('tabs.tasks')}>
      <RowGroup style={styles.card}>
        {sortedTasks.slice(0, MAX_TASK_COUNT).map(task => (
          <TaskCell key={task.id} task={task} />
        ))}
        {tasks.length > MAX_TASK_COUNT && (
          <Row
            role="link"
            title={t('common.showAll')}
            color="accent"
            value={formatNumber(tasks.length)}
            onPress={() => navigation.setParams({tab: 'tasks'})}
          />
        )}
      </RowGroup>
    </Section>
  );
});

const styles = StyleSheet.create({
  card: {marginVertical: spacing.sm},
});
