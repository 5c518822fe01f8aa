import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { Callout } from '../../components/Callout';
import { EmptyState } from '../../components/EmptyState';
import { RequestPlaceholder } from '../../components/RequestPlaceholder';
import { SearchField } from '../../components/SearchField';
import { useServices } from '../../context/ServicesContext';
import { useRequest } from '../../hooks/useRequest';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { normaliseLines } from '../../services/placeSearch/normaliseText';
import { SCREEN_MARGIN } from '../../theme/layout';
import { CoverageCard } from './CoverageCard';
import { StreetRow } from './StreetRow';

function toSearchText(text) {
  return normaliseLines(text).flat().join(' ');
}

function useBoroughDetails(boroughId) {
  const { api } = useServices();
  const fetchDetails = useCallback(async () => {
    const [borough, { streets }] = await Promise.all([
      api.fetchBorough(boroughId),
      api.fetchStreets(boroughId),
    ]);
    return {
      borough,
      streets: streets.map((street) => ({ ...street, searchText: toSearchText(street.street_name) })),
    };
  }, [api, boroughId]);
  return useRequest(fetchDetails);
}

/**
 * One borough's figures and its filterable list of streets.
 * @param {{ listedBorough: import('../../services/apiTypes').Borough }} props Shown until the details load.
 */
export function BoroughCoverage({ listedBorough }) {
  const navigation = useNavigation();
  const paddingBottom = useTabBarInset() + SCREEN_MARGIN;
  const { data, hasFailed, retry } = useBoroughDetails(listedBorough.id);
  const [filter, setFilter] = useState('');
  const borough = data?.borough ?? listedBorough;

  const streets = useMemo(() => {
    const searchText = toSearchText(filter);
    return data?.streets.filter((street) => street.searchText.includes(searchText)) ?? [];
  }, [data, filter]);

  function showOnMap({ segment_id: segmentId, lat, lng }) {
    Keyboard.dismiss();
    navigation.navigate('Map', { target: { segmentId, lat, lng } });
  }

  // The figures give way to the matches, which the keyboard would otherwise cover.
  const isFiltering = filter !== '';
  const header = (
    <View style={styles.header}>
      {!isFiltering && borough.segments_total > 0 && <CoverageCard borough={borough} />}
      {!isFiltering && borough.segments_total > 0 && borough.segments_mapped === 0 && (
        <Callout
          message={`We don’t have reliable rules for ${borough.name} yet, so its streets show grey.`}
        />
      )}
      {data?.streets.length > 0 && (
        <SearchField label="Filter streets" value={filter} onChangeText={setFilter} />
      )}
    </View>
  );

  function renderEmptyList() {
    if (!data) {
      return <RequestPlaceholder subject="the streets" hasFailed={hasFailed} onRetry={retry} isCompact />;
    }
    if (isFiltering) {
      const message = `We have no such street in ${borough.name}. Check the spelling, or choose another borough.`;
      return <EmptyState icon="road-variant" title="No streets match" message={message} isCompact />;
    }
    const message = `We don’t have parking rules for ${borough.name} yet. Check the signs wherever you park there.`;
    return <EmptyState icon="map-marker-question-outline" title="Not mapped yet" message={message} />;
  }

  return (
    <FlatList
      data={streets}
      keyExtractor={(street) => street.street_name}
      renderItem={({ item, index }) => (
        <StreetRow
          street={item}
          isFirst={index === 0}
          isLast={index === streets.length - 1}
          onPress={() => showOnMap(item)}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyList()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  header: { gap: 12, marginBottom: 12 },
});
