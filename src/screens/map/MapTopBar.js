import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip } from '../../components/Chip';
import { useNow } from '../../context/ClockContext';
import { useStay } from '../../context/StayContext';
import { SCREEN_MARGIN } from '../../theme/layout';
import { formatStayLength, formatStayRange } from '../../utils/stayText';
import { LegendChip } from './LegendChip';

export const TOP_BAR_HEIGHTS = { withSearch: 104, withoutSearch: 64 };

/**
 * The search bar and the chips. `children` go beneath them.
 * @param {import('react').PropsWithChildren<{ searchBar: import('react').ReactNode, onPlanStay: () => void }>} props
 */
export function MapTopBar({ searchBar, onPlanStay, children }) {
  const insets = useSafeAreaInsets();
  const now = useNow();
  const { stay, setStay } = useStay();
  return (
    <View style={[styles.bar, { top: insets.top + 8 }]}>
      {searchBar}
      <View style={styles.chips}>
        <Chip
          label={`Plan a stay. Showing ${stay ? formatStayRange(stay, now) : 'now'}`}
          text={stay ? formatStayLength(stay, now) : 'Now'}
          icon="clock-outline"
          hasChevron
          isActive={stay !== null}
          onPress={onPlanStay}
        />
        <LegendChip isForStay={stay !== null} />
        {stay && <Chip label="Back to now" text="Back to now" icon="restore" onPress={() => setStay(null)} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'flex-start',
    gap: 6,
    pointerEvents: 'box-none',
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingVertical: 4, pointerEvents: 'box-none' },
});
