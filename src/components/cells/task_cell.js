import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getDueGroupName} from '../../stores/models/task_record';
import {createThemedStyles, sizes, spacing} from '../../theme';
import ActionMenu, {ignoreLongPress} from '../action_menu';
import {useStore} from '../app_context';
import Badge from '../badge';
import Checkbox from '../checkbox';
import {getOwnerLabel} from '../people/labels';
import PersonAvatar from '../people/person_avatar';
import SwipeableRow, {getAccessibilityActionProps} from '../swipeable_row';
import BriefLink from '../tasks/brief_link';
import {getDueLabel} from '../tasks/labels';
import {useTaskActions} from '../tasks/task_actions';
import {useTaskPickers} from '../tasks/task_pickers';
import Text from '../text';
import Touchable from '../touchable';

const DUE_TONES = {overdue: 'danger', today: 'accent'};

function useRowActions(task) {
  const {t} = useTranslation();
  const {tasks} = useStore();
  const {deleteTask} = useTaskActions();
  const {pickText, pickOwner, pickDueDate} = useTaskPickers(task, changes =>
    tasks.editTask(task.id, changes),
  );
  const swipeActions = [
    {
      name: 'dueDate',
      label: t('tasks.dueDate'),
      icon: 'calendar',
      onPress: pickDueDate,
    },
    {
      name: 'delete',
      label: t('common.delete'),
      icon: 'trash',
      isDestructive: true,
      onPress: () => deleteTask(task.id),
    },
  ];
  const menuActions = [
    {name: 'edit', label: t('common.edit'), icon: 'edit', onPress: pickText},
    {
      name: 'owner',
      label: t('tasks.owner'),
      icon: 'person',
      onPress: pickOwner,
    },
    ...swipeActions,
  ];
  return {swipeActions, menuActions};
}

function OwnerTag({owner}) {
  const styles = useStyles();
  return (
    <View style={styles.owner}>
      <PersonAvatar name={owner.name} speaker={owner.speaker} />
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        style={styles.ownerName}>
        {getOwnerLabel(owner)}
      </Text>
    </View>
  );
}

export default observer(function TaskCell({task, showsBrief}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {briefs, tasks, today} = useStore();
  const {openTask} = useTaskActions();
  const {swipeActions, menuActions} = useRowActions(task);
  const [isPressed, setIsPressed] = useState(false);
  const owner = tasks.getOwner(task);
  const dueLabel = getDueLabel(task, today);
  const dueTone = task.done
    ? 'neutral'
    : DUE_TONES[getDueGroupName(task.dueDate, today)];
  const brief = showsBrief ? briefs.getBrief(task.briefId) : null;
  const hasDetails = Boolean(owner || dueLabel);
  // Controls cannot nest, so the text and the details beside the link are two that act as one.
  const pressProps = {
    onPress: () => openTask(task.id),
    onLongPress: ignoreLongPress,
    onPressIn: () => setIsPressed(true),
    onPressOut: () => setIsPressed(false),
    pressedStyle: null,
  };

  return (
    <SwipeableRow itemId={task.id} actions={swipeActions}>
      <ActionMenu opensOnLongPress actions={menuActions}>
        <View style={[styles.cell, isPressed && styles.pressed]}>
          <Checkbox
            isChecked={task.done}
            label={task.text}
            onChange={() => tasks.toggleTask(task.id)}
            style={styles.checkbox}
          />
          <View style={styles.content}>
            <Touchable
              aria-label={[task.text, owner && getOwnerLabel(owner), dueLabel]
                .filter(Boolean)
                .join(', ')}
              style={styles.title}
              {...pressProps}
              {...getAccessibilityActionProps(menuActions)}>
              <Text
                color={task.done ? 'textSecondary' : 'text'}
                style={task.done && styles.done}>
                {task.text}
              </Text>
            </Touchable>
            {(hasDetails || brief) && (
              <View style={styles.footer}>
                {hasDetails && (
                  <Touchable
                    aria-hidden
                    tabIndex={-1}
                    style={[styles.details, styles.overlapping]}
                    {...pressProps}>
                    {owner && <OwnerTag owner={owner} />}
                    {dueLabel && <Badge label={dueLabel} tone={dueTone} />}
                  </Touchable>
                )}
                {brief && (
                  <BriefLink
                    title={brief.title}
                    style={[
                      styles.overlapping,
                      !hasDetails && styles.leadingLink,
                    ]}
                    onLongPress={ignoreLongPress}
                    onPress={() =>
                      navigation.navigate('Brief', {briefId: brief.id})
                    }
                  />
                )}
              </View>
            )}
          </View>
        </View>
      </ActionMenu>
    </SwipeableRow>
  );
});

const useStyles = createThemedStyles(colors => ({
  cell: {flexDirection: 'row'},
  pressed: {backgroundColor: colors.surfaceMuted},
  checkbox: {marginStart: 6, marginTop: 3},
  content: {flex: 1},
  title: {
    alignItems: 'flex-start',
    paddingVertical: 13,
    paddingEnd: spacing.lg,
  },
  done: {textDecorationLine: 'line-through'},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xxs,
    marginTop: -spacing.lg,
    paddingVertical: 10,
  },
  // The touch targets are taller than their lines, so a link that wraps stays close.
  overlapping: {marginVertical: -10},
  leadingLink: {justifyContent: 'flex-start', paddingStart: 0},
  details: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: '40%',
    minHeight: sizes.touchTarget,
    paddingVertical: 10,
    alignContent: 'center',
  },
  owner: {flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '95%'},
  ownerName: {flexShrink: 1},
}));
