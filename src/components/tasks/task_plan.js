import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatNumber} from '../../i18n/formatters';
import {spacing} from '../../theme';
import {useStore} from '../app_context';
import Button from '../button';
import Card from '../card';
import RunBanner from '../run_banner';
import Text from '../text';

export function PlanSteps({steps}) {
  return (
    <Card isPadded role="list" style={styles.steps}>
      {steps.map((step, index) => (
        <View key={index} accessible role="listitem" style={styles.step}>
          <Text variant="heading" color="accent" style={styles.number}>
            {formatNumber(index + 1)}
          </Text>
          <Text style={styles.stepText}>{step}</Text>
        </View>
      ))}
    </Card>
  );
}

/** "Help me plan", or the state of the run that it started. */
export const PlanButton = observer(({task}) => {
  const {t} = useTranslation();
  const {account, runs} = useStore();
  const [run] = runs.findRuns({kind: 'plan', taskId: task.id});
  return run ? (
    <RunBanner run={run} label={t('tasks.planning')} />
  ) : (
    <Button
      icon="plan"
      title={t(task.plan ? 'tasks.planAgain' : 'tasks.helpMePlan')}
      detail={account.runsLeft === null ? null : t('common.oneRun')}
      variant={task.plan ? 'secondary' : 'primary'}
      onPress={() => runs.enqueuePlan(task.id)}
    />
  );
});

const styles = StyleSheet.create({
  steps: {gap: spacing.md},
  step: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm},
  number: {minWidth: spacing.gutter},
  stepText: {flex: 1},
});
