import { addMinutes } from 'date-fns/addMinutes';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../theme/layout';
import { COMPACT_TEXT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { formatClockTime, formatDuration } from '../utils/formatTime';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/**
 * Shows a London time between buttons that move it by an hour or by `stepMinutes`.
 * @param {object} props
 * @param {string} props.label
 * @param {Date} props.value
 * @param {Date} props.earliest
 * @param {Date} props.latest
 * @param {number} props.stepMinutes
 * @param {(value: Date) => void} props.onChange The value may be out of range by less than one step.
 */
export function TimeStepper({ label, value, earliest, latest, stepMinutes, onChange }) {
  const { colours } = useTheme();
  const clockTime = formatClockTime(value);

  function renderStep(minutes) {
    const isEarlier = minutes < 0;
    const duration = formatDuration(Math.abs(minutes));
    return (
      <Touchable
        label={`${label} ${duration} ${isEarlier ? 'earlier' : 'later'}`}
        aria-valuetext={clockTime}
        disabled={isEarlier ? value <= earliest : value >= latest}
        onPress={() => onChange(addMinutes(value, minutes))}
        style={[styles.step, { backgroundColor: colours.field }]}
      >
        <AppText variant="choice" colour="brand" maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
          {(isEarlier ? '−' : '+') + duration.replace(' min', '')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.stepper}>
      {renderStep(-60)}
      {renderStep(-stepMinutes)}
      <AppText
        variant="largeTitle"
        aria-label={`${label} at ${clockTime}`}
        allowFontScaling={false}
        style={styles.time}
      >
        {clockTime}
      </AppText>
      {renderStep(stepMinutes)}
      {renderStep(60)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  step: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  time: { minWidth: 96, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
