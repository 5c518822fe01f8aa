import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Section } from '../../../components/Section';
import { isBankHoliday } from '../../../rules/bankHolidays';
import { getDayByNumber, getLondonDay } from '../../../rules/londonTime';
import { COMPACT_TEXT_SCALE } from '../../../theme/typography';
import { formatDayAndMonth, formatWeekday } from '../../../utils/formatTime';
import { DayBar } from './DayBar';

/**
 * @typedef {object} ChartProps
 * @property {import('../../../services/apiTypes').Segment} segment
 * @property {import('../../../rules/evaluator').ParkingQuery} query
 */

const AXIS_LABELS = ['00:00', '06:00', '12:00', '18:00', '24:00'];
const DAY_LABEL_WIDTH = 48;

function getFirstDay({ now, stay }) {
  return getLondonDay(stay?.startAt ?? now);
}

function TimeAxis({ style }) {
  return (
    <View aria-hidden style={[styles.axis, style]}>
      {AXIS_LABELS.map((label) => (
        <AppText key={label} variant="caption" colour="secondary" maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
          {label}
        </AppText>
      ))}
    </View>
  );
}

/**
 * The statuses of today, or of the day of arrival.
 * @param {ChartProps} props
 */
export function DayChart({ segment, query }) {
  return (
    <View style={styles.chart}>
      <DayBar segment={segment} query={query} day={getFirstDay(query)} />
      <TimeAxis />
    </View>
  );
}

/**
 * The statuses of seven days, starting with the day that DayChart shows.
 * @param {ChartProps} props
 */
export function WeekSection({ segment, query }) {
  const days = Array.from({ length: 7 }, (_, index) => getDayByNumber(getFirstDay(query).dayNumber + index));
  const holidayDates = days.filter(isBankHoliday).map((day) => formatDayAndMonth(day.date));
  return (
    <Section title="The week at a glance">
      {days.map((day) => (
        <View key={day.date} style={styles.dayRow}>
          <AppText
            aria-hidden
            variant="detailStrong"
            maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
            style={styles.dayLabel}
          >
            {formatWeekday(day.weekday) + (isBankHoliday(day) ? '*' : '')}
          </AppText>
          <DayBar segment={segment} query={query} day={day} />
        </View>
      ))}
      <TimeAxis style={styles.weekAxis} />
      {holidayDates.length > 0 && (
        <AppText variant="detail" colour="secondary">
          {`* Bank holiday on ${holidayDates.join(' and ')}: rules may differ.`}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 2 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  weekAxis: { marginLeft: DAY_LABEL_WIDTH },
  dayRow: { flexDirection: 'row', alignItems: 'center' },
  dayLabel: { width: DAY_LABEL_WIDTH },
});
