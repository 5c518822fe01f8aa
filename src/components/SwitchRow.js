import { Switch } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { ListRow } from './ListRow';

/**
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.title
 * @param {string} props.detail
 * @param {boolean} props.value
 * @param {(value: boolean) => void} props.onChange
 * @param {boolean} [props.isDisabled]
 */
export function SwitchRow({ icon, title, detail, value, onChange, isDisabled = false }) {
  const { colours } = useTheme();
  return (
    <ListRow icon={icon} title={title} detail={detail}>
      <Switch
        aria-label={title}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ false: colours.switchTrack, true: colours.accent }}
        thumbColor={colours.onNavy}
      />
    </ListRow>
  );
}
