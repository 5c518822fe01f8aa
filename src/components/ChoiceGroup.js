import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/**
 * A row of pills, of which one is chosen. It wraps when they do not fit.
 * @template T
 * @param {object} props
 * @param {string} props.label
 * @param {{ value: T, label: string }[]} props.options
 * @param {T} props.value
 * @param {(value: T) => void} props.onChange
 * @param {number} [props.minChoiceWidth]
 */
export function ChoiceGroup({ label, options, value, onChange, minChoiceWidth = TOUCH_TARGET }) {
  const { colours } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const backgroundColor = isChosen ? colours.brand : colours.field;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.choice, { minWidth: minChoiceWidth, backgroundColor }]}
          >
            <AppText variant="choice" colour={isChosen ? 'onBrand' : 'brand'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  choice: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
