import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {isSameDay} from 'date-fns/isSameDay';
import {isSameMonth} from 'date-fns/isSameMonth';
import {isToday} from 'date-fns/isToday';
import {set} from 'date-fns/set';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfWeek} from 'date-fns/startOfWeek';
import {useState} from 'react';
import {View} from 'react-native';
import IconButton from '../../src/components/icon_button';
import Text from '../../src/components/text';
import Touchable from '../../src/components/touchable';
import {createThemedStyles, radii, sizes, spacing} from '../../src/theme';

const DAYS_PER_WEEK = 7;
// Six rows fit every month, so the sheet keeps its height between months.
const DAY_COUNT = 6 * DAYS_PER_WEEK;
const MONDAY = 1;

function listGridDays(month, locale) {
  // Firefox has no `getWeekInfo`.
  const firstDay = new Intl.Locale(locale).getWeekInfo?.().firstDay ?? MONDAY;
  const start = startOfWeek(month, {weekStartsOn: firstDay % DAYS_PER_WEEK});
  return Array.from({length: DAY_COUNT}, (_, index) => addDays(start, index));
}

function MonthHeader({month, maximumDate, locale, onChange}) {
  const styles = useStyles();
  const formatMonth = date =>
    date.toLocaleDateString(locale, {
      calendar: 'gregory',
      month: 'long',
      year: 'numeric',
    });
  const renderButton = (icon, targetMonth) => (
    <IconButton
      icon={icon}
      color="accent"
      label={formatMonth(targetMonth)}
      disabled={targetMonth > maximumDate}
      onPress={() => onChange(targetMonth)}
    />
  );
  return (
    <View style={styles.header}>
      <Text variant="bodyStrong" aria-live="polite" style={styles.month}>
        {formatMonth(month)}
      </Text>
      {renderButton('chevronBack', addMonths(month, -1))}
      {renderButton('chevronForward', addMonths(month, 1))}
    </View>
  );
}

function DayButton({day, locale, isSelected, ...touchableProps}) {
  const styles = useStyles();
  const unselectedColor = isToday(day) ? 'accent' : 'text';
  return (
    <Touchable
      aria-label={day.toLocaleDateString(locale, {dateStyle: 'full'})}
      aria-pressed={isSelected}
      style={styles.cell}
      {...touchableProps}>
      <View
        style={[
          styles.day,
          isToday(day) && styles.today,
          isSelected && styles.selected,
        ]}>
        <Text isTabular color={isSelected ? 'onAccent' : unselectedColor}>
          {day.getDate().toLocaleString(locale)}
        </Text>
      </View>
    </Touchable>
  );
}

export default function Calendar({value, maximumDate, locale, onChange}) {
  const styles = useStyles();
  const [month, setMonth] = useState(startOfMonth(value));
  const days = listGridDays(month, locale);
  const timeOfDay = {hours: value.getHours(), minutes: value.getMinutes()};
  return (
    <View style={styles.calendar}>
      <MonthHeader
        month={month}
        maximumDate={maximumDate}
        locale={locale}
        onChange={setMonth}
      />
      <View style={styles.grid}>
        {days.slice(0, DAYS_PER_WEEK).map(day => (
          <View
            key={day.getDay()}
            aria-hidden
            style={[styles.cell, styles.weekday]}>
            <Text variant="captionStrong" color="textSecondary">
              {day.toLocaleDateString(locale, {weekday: 'narrow'})}
            </Text>
          </View>
        ))}
        {days.map(day =>
          isSameMonth(day, month) ? (
            <DayButton
              key={day.getTime()}
              day={day}
              locale={locale}
              isSelected={isSameDay(day, value)}
              disabled={day > maximumDate}
              onPress={() => onChange(set(day, timeOfDay))}
            />
          ) : (
            <View key={day.getTime()} style={styles.cell} />
          ),
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  calendar: {alignSelf: 'stretch'},
  header: {flexDirection: 'row', alignItems: 'center'},
  month: {flex: 1, paddingHorizontal: spacing.md},
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {
    width: `${100 / DAYS_PER_WEEK}%`,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  weekday: {height: spacing.xxl},
  day: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: {backgroundColor: colors.accentMuted},
  selected: {backgroundColor: colors.accent},
}));
