import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { Touchable } from '../../components/Touchable';
import { useIsOnline } from '../../context/ConnectivityContext';
import { RADIUS, SHADOWS } from '../../theme/layout';
import { COMPACT_TEXT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { getSearchPrompt } from '../search/searchText';

/**
 * Opens Search. While a place is marked on the map, it names that place and can clear it.
 * @param {{ placeLabel?: string, onClearPlace: () => void }} props
 */
export function SearchBar({ placeLabel, onClearPlace }) {
  const navigation = useNavigation();
  const { colours } = useTheme();
  const prompt = getSearchPrompt(useIsOnline());
  return (
    <View style={[styles.bar, { backgroundColor: colours.surface }]}>
      <Touchable
        label={`Search. ${placeLabel ?? prompt}`}
        onPress={() => navigation.navigate('Search')}
        style={styles.button}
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
        {!placeLabel && <Icon name="magnify" size={24} colour="secondary" />}
      </Touchable>
      {placeLabel && (
        <IconButton icon="close" size={22} colour="secondary" label="Clear search" onPress={onClearPlace} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 2,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOWS.floating,
  },
  button: { flex: 1, height: 50, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 10 },
  prompt: { flex: 1 },
});
