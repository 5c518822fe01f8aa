import { ScrollView, StyleSheet } from 'react-native';
import { useNow } from '../context/ClockContext';
import { createLondonTime, getDayByNumber, getLondonDay, getLondonMinuteOfDay } from '../rules/londonTime';
import { formatDayAndMonth, formatWeekday } from '../utils/formatTime';
import { ChoiceGroup } from './ChoiceGroup';

// Narrow enough that part of the next day shows, which reveals that the row scrolls.
const DAY_WIDTH = 58;

function formatDayOption(dayNumber, todayNumber) {
  const day = getDayByNumber(dayNumber);
  if (dayNumber === todayNumber) {
    return 'Today';
  }
  return dayNumber - todayNumber < 7 ? formatWeekday(day.weekday) : formatDayAndMonth(day.date);
}

/**
 * Chooses the London day of `value` and keeps its time of day.
 * @param {{ label: string, value: Date, earliest: Date, latest: Date, onChange: (value: Date) => void }} props
 */
export function DayPicker({ label, value, earliest, latest, onChange }) {
  const todayNumber = getLondonDay(useNow()).dayNumber;
  const firstNumber = getLondonDay(earliest).dayNumber;
  const dayCount = getLondonDay(latest).dayNumber - firstNumber + 1;
  const options = Array.from({ length: dayCount }, (_, index) => ({
    value: firstNumber + index,
    label: formatDayOption(firstNumber + index, todayNumber),
  }));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.days}
    >
      <ChoiceGroup
        label={label}
        options={options}
        value={getLondonDay(value).dayNumber}
        minChoiceWidth={DAY_WIDTH}
        onChange={(dayNumber) => onChange(createLondonTime(dayNumber, getLondonMinuteOfDay(value)))}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -20 },
  days: { flexGrow: 1, paddingHorizontal: 20 },
});
