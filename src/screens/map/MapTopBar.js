import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../context/ClockContext';
import { useIsOnline } from '../../context/ConnectivityContext';
import { useStay } from '../../context/StayContext';
import { RADIUS, SCREEN_MARGIN, SHADOWS } from '../../theme/layout';
import { COMPACT_TEXT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { formatStayLength, formatStayRange } from '../../utils/stayText';
import { getSearchPrompt } from '../search/searchText';
import { LegendChip } from './LegendChip';

export const TOP_BAR_HEIGHT = 104;

function SearchBar({ placeLabel }) {
  const navigation = useNavigation();
  const { colours } = useTheme();
  const prompt = getSearchPrompt(useIsOnline());
  return (
    <Touchable
      label={`Search. ${placeLabel ?? prompt}`}
      onPress={() => navigation.navigate('Search')}
      style={[styles.searchBar, { backgroundColor: colours.surface }]}
    >
      <Logo size={30} />
      <AppText
        variant="input"
        colour={placeLabel ? 'text' : 'secondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        style={styles.prompt}
      >
        {placeLabel ?? prompt}
      </AppText>
      <Icon name="magnify" size={24} colour="secondary" />
    </Touchable>
  );
}

/**
 * The search bar and the chips. `children` go beneath them.
 * @param {import('react').PropsWithChildren<{ placeLabel?: string, onPlanStay: () => void }>} props
 */
export function MapTopBar({ placeLabel, onPlanStay, children }) {
  const insets = useSafeAreaInsets();
  const now = useNow();
  const { stay, setStay } = useStay();
  return (
    <View style={[styles.bar, { top: insets.top + 8 }]}>
      <SearchBar placeLabel={placeLabel} />
      <View style={styles.chips}>
        <Chip
          label={`Plan a stay. Showing ${stay ? formatStayRange(stay, now) : 'now'}`}
          text={stay ? formatStayLength(stay, now) : 'Now'}
          icon="clock-outline"
          hasChevron
          isActive={stay !== null}
          onPress={onPlanStay}
        />
        {stay && <Chip label="Back to now" text="Back to now" icon="restore" onPress={() => setStay(null)} />}
        <LegendChip isForStay={stay !== null} />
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
  searchBar: {
    alignSelf: 'stretch',
    height: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 10,
    paddingRight: 12,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOWS.floating,
  },
  prompt: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingVertical: 4, pointerEvents: 'box-none' },
});
