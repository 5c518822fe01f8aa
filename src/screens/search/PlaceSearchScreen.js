import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { DividedList } from '../../components/DividedList';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { useIsOnline } from '../../context/ConnectivityContext';
import { useServices } from '../../context/ServicesContext';
import { SCREEN_MARGIN } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { describePlace, getSearchPrompt } from './searchText';
import { useRecentSearches } from './useRecentSearches';

function findEmptyState({ isOnline, query, resultCount, hasNoRecents }) {
  if (!isOnline) {
    return {
      icon: 'cloud-off-outline',
      title: 'You’re offline',
      message: 'Search comes back when you reconnect.',
    };
  }
  if (query !== '' && resultCount === 0) {
    const message = 'Kerblight covers Greater London. Check the spelling, or try a nearby postcode.';
    return { icon: 'map-marker-off-outline', title: 'Outside coverage', message };
  }
  if (query === '' && hasNoRecents) {
    const message = 'Look up any London street, station, area or postcode before you set off.';
    return { icon: 'map-search-outline', title: 'Where are you going?', message };
  }
  return null;
}

/** @param {{ navigation: import('@react-navigation/native-stack').NativeStackNavigationProp<object> }} props */
export function PlaceSearchScreen({ navigation }) {
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { searchPlaces } = useServices();
  const { recentSearches, isLoaded, addRecentSearch, clearRecentSearches } = useRecentSearches();
  const [text, setText] = useState('');

  const query = useDeferredValue(isOnline ? text.trim() : '');
  const results = useMemo(() => (query === '' ? [] : searchPlaces(query)), [query, searchPlaces]);
  const hasNoRecents = isLoaded && recentSearches.length === 0;
  const emptyState = findEmptyState({ isOnline, query, resultCount: results.length, hasNoRecents });

  // The first search loads the index. Doing that now keeps the pause out of the driver's typing.
  useEffect(
    () => navigation.addListener('transitionEnd', () => searchPlaces('a')),
    [navigation, searchPlaces],
  );

  function showOnMap(search) {
    addRecentSearch(search);
    const target = { label: search.label, lat: search.lat, lng: search.lng };
    navigation.popTo('Tabs', { screen: 'Map', params: { target } });
  }

  function selectResult(place) {
    showOnMap({
      query,
      label: place.name,
      detail: describePlace(place).detail,
      lat: place.lat,
      lng: place.lng,
    });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { backgroundColor: colours.surface }]}>
      <View style={[styles.header, { marginTop: insets.top }]}>
        <IconButton icon="chevron-left" size={30} label="Back" onPress={navigation.goBack} />
        <SearchField
          label={getSearchPrompt(isOnline)}
          value={isOnline ? text : ''}
          editable={isOnline}
          autoFocus={isOnline}
          onChangeText={setText}
          onSubmitEditing={() => results.length > 0 && selectResult(results[0])}
          style={styles.field}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}
      >
        {emptyState && <EmptyState {...emptyState} isCompact />}
        {results.length > 0 && (
          <Section title="Results">
            <DividedList>
              {results.map((place) => (
                <ListRow
                  key={place.id}
                  title={place.name}
                  {...describePlace(place)}
                  onPress={() => selectResult(place)}
                />
              ))}
            </DividedList>
          </Section>
        )}
        {recentSearches.length > 0 && (
          <Section
            title="Recent"
            action={<Button variant="text" label="Clear" onPress={clearRecentSearches} />}
          >
            <DividedList>
              {recentSearches.map((search) => (
                <ListRow
                  key={`${search.label}:${search.lat}:${search.lng}`}
                  icon="history"
                  title={search.label}
                  detail={search.detail}
                  onPress={() => showOnMap(search)}
                />
              ))}
            </DividedList>
          </Section>
        )}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, padding: 8, paddingRight: SCREEN_MARGIN },
  field: { flex: 1 },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
});
