import { StyleSheet, View } from 'react-native';
import { createLondonTime, MINUTE_MS } from '../../../rules/londonTime';
import { STATUS_COLOURS } from '../../../rules/ruleKinds';
import { buildTimeline, mergeByStatus } from '../../../rules/timeline';
import { RADIUS } from '../../../theme/layout';
import { useTheme } from '../../../theme/useTheme';
import { formatClockTime, formatWeekday } from '../../../utils/formatTime';
import { STATUS_NAMES } from '../../../utils/statusText';

function describeDay(day, periods) {
  const texts = periods.map(
    ({ status, startMs }) => `${STATUS_NAMES[status]} from ${formatClockTime(new Date(startMs))}`,
  );
  return `${formatWeekday(day.weekday)}: ${texts.join(', ')}`;
}

/**
 * One day's statuses as a bar, with a cursor at the present or at each end of the stay.
 * @param {import('./DayCharts').ChartProps & { day: import('../../../rules/londonTime').LondonDay }} props
 */
export function DayBar({ segment, query, day }) {
  const { colours, tones } = useTheme();
  const startAt = createLondonTime(day.dayNumber);
  const endAt = createLondonTime(day.dayNumber + 1);
  const periods = mergeByStatus(buildTimeline(segment, { startAt, endAt }, query));

  const cursorTimes = query.stay ? [query.stay.startAt, query.stay.endAt] : [query.now];
  const cursorOffsets = cursorTimes
    .filter((time) => time >= startAt && time < endAt)
    .map((time) => `${(100 * (time - startAt)) / (endAt - startAt)}%`);

  return (
    <View accessible role="img" aria-label={describeDay(day, periods)} style={styles.bar}>
      {periods.map(({ startMs, endMs, status }) => (
        <View
          key={startMs}
          style={[
            styles.period,
            { flex: (endMs - startMs) / MINUTE_MS, backgroundColor: tones[STATUS_COLOURS[status]].solid },
          ]}
        />
      ))}
      {cursorOffsets.map((left) => (
        <View
          key={left}
          style={[styles.cursor, { left, backgroundColor: colours.text, borderColor: colours.surface }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, height: 20, flexDirection: 'row', alignItems: 'center', gap: 2 },
  period: { height: 10, borderRadius: RADIUS.pill },
  cursor: {
    position: 'absolute',
    width: 7,
    height: 20,
    marginLeft: -3.5,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
