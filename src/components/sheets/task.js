import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {findSession} from '../../stores/models/brief_record';
import {sizes, spacing} from '../../theme';
import {useStore} from '../app_context';
import Button from '../button';
import Checkbox from '../checkbox';
import EmptyState from '../empty_state';
import ExpandableList from '../expandable_list';
import Icon from '../icon';
import SectionLabel from '../section_label';
import MentionCard from '../tasks/mention_card';
import TaskFields from '../tasks/task_fields';
import {useTaskPickers} from '../tasks/task_pickers';
import {PlanButton, PlanSteps} from '../tasks/task_plan';
import Text from '../text';
import Touchable from '../touchable';
import Sheet, {useCloseSheet} from './sheet';

const Evidence = observer(({task}) => {
  const {t} = useTranslation();
  const brief = useStore().briefs.getBrief(task.briefId);
  const mentions = task.mentions
    .filter(({sessionId}) => brief && findSession(brief, sessionId))
    .reverse();
  if (mentions.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel style={styles.label}>
        {t(`evidence.title.${brief.kind}`)}
      </SectionLabel>
      <ExpandableList
        items={mentions}
        renderItem={mention => (
          <MentionCard
            key={mention.id}
            brief={brief}
            session={findSession(brief, mention.sessionId)}
            mention={mention}
          />
        )}
      />
    </>
  );
});

function TaskDetail({task}) {
  const {t} = useTranslation();
  const {tasks} = useStore();
  const closeSheet = useCloseSheet();
  const editTask = changes => tasks.editTask(task.id, changes);
  const {pickText} = useTaskPickers(task, editTask);
  return (
    <>
      <View style={styles.heading}>
        <Checkbox
          isChecked={task.done}
          label={task.text}
          onChange={() => tasks.toggleTask(task.id)}
        />
        <Touchable
          accessibilityHint={t('tasks.edit')}
          onPress={pickText}
          style={styles.title}>
          <Text variant="subtitle" style={styles.titleText}>
            {task.text}
          </Text>
          <Icon
            name="edit"
            size={16}
            color="textSecondary"
            style={styles.editIcon}
          />
        </Touchable>
      </View>
      <TaskFields task={task} onChange={editTask} />
      <Evidence task={task} />
      {task.plan && (
        <>
          <SectionLabel style={styles.label}>{t('tasks.plan')}</SectionLabel>
          <PlanSteps steps={task.plan} />
        </>
      )}
      <View style={styles.actions}>
        {!task.done && <PlanButton task={task} />}
        <Button
          title={t('tasks.delete')}
          variant="plainDanger"
          onPress={() => closeSheet('delete')}
        />
      </View>
    </>
  );
}

/** Saves each edit at once. Resolves with "delete" when the user asks to delete the task. */
export default observer(function TaskSheet({taskId}) {
  const {t} = useTranslation();
  const task = useStore().tasks.getTask(taskId);
  return (
    <Sheet>
      {task ? (
        <TaskDetail task={task} />
      ) : (
        <EmptyState icon="trash" tone="neutral" title={t('tasks.deleted')} />
      )}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  // The margin aligns the checkbox, not its touch target, with the cards.
  heading: {flexDirection: 'row', marginStart: -11},
  title: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingTop: 9,
  },
  titleText: {flexShrink: 1},
  editIcon: {marginTop: 5},
  label: {paddingTop: spacing.sm, paddingBottom: 0, marginBottom: -spacing.xs},
  actions: {gap: spacing.xs, marginTop: spacing.sm},
});
