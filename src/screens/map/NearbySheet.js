import { useMemo } from 'react';
import { Callout } from '../../components/Callout';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { DividedList } from '../../components/DividedList';
import { EmptyState } from '../../components/EmptyState';
import { RequestPlaceholder } from '../../components/RequestPlaceholder';
import { useTileStore } from '../../context/TileContext';
import { useParkingQuery } from '../../hooks/useParkingQuery';
import { useSegments } from '../../hooks/useSegments';
import { findNearbySegments, NEARBY_RADIUS_METRES } from '../../rules/nearby';
import { isParkingAllowed } from '../../rules/ruleKinds';
import { findNearestPoint, getBoundsAround } from '../../utils/geometry';
import { formatStayRange } from '../../utils/stayText';
import { NearbyRow } from './NearbyRow';
import { Sheet } from './Sheet';

const FILTERS = [
  { value: 'allowed', label: 'Can park', isStatusIncluded: isParkingAllowed },
  {
    value: 'free',
    label: 'Free only',
    isStatusIncluded: (status) => status === 'free' || status === 'free_soon',
  },
  { value: 'all', label: 'Every kerb', isStatusIncluded: () => true },
];

/** @typedef {import('../../utils/geometry').LatLng} LatLng */

/**
 * Lists the nearest kerbs. With "Every kerb" it is the map in words, for screen readers.
 * @param {object} props
 * @param {LatLng} props.origin
 * @param {string} props.filter
 * @param {(filter: string) => void} props.onChangeFilter
 * @param {(segmentId: string, position: LatLng) => void} props.onSelectSegment
 * @param {() => void} props.onClose
 */
export function NearbySheet({ origin, filter, onChangeFilter, onSelectSegment, onClose }) {
  const query = useParkingQuery();
  const { refreshTiles } = useTileStore();
  const { segments, status, isComplete } = useSegments(getBoundsAround(origin, NEARBY_RADIUS_METRES));

  const results = useMemo(() => {
    const { isStatusIncluded } = FILTERS.find(({ value }) => value === filter);
    return findNearbySegments(segments, { origin, query, isStatusIncluded });
  }, [segments, origin, query, filter]);

  const stayLine = query.stay ? `For ${formatStayRange(query.stay, query.now)}\n` : '';
  return (
    <Sheet
      title="Nearby parking"
      subtitle={`${stayLine}We know the rules, not which spaces are empty`}
      onClose={onClose}
    >
      <ChoiceGroup label="Kerbs to list" options={FILTERS} value={filter} onChange={onChangeFilter} />
      {results.length > 0 && !isComplete && status === 'failed' && (
        <Callout
          icon="cloud-off-outline"
          message="Part of this area couldn’t be loaded, so the list may be incomplete."
        />
      )}
      {results.length > 0 && (
        <DividedList>
          {results.map(({ segment, distanceMetres }) => (
            <NearbyRow
              key={segment.id}
              segment={segment}
              distanceMetres={distanceMetres}
              query={query}
              onPress={() => onSelectSegment(segment.id, findNearestPoint(segment.geometry, origin).point)}
            />
          ))}
        </DividedList>
      )}
      {results.length === 0 && !isComplete && (
        <RequestPlaceholder
          subject="parking rules"
          hasFailed={status === 'failed'}
          onRetry={refreshTiles}
          isCompact
        />
      )}
      {results.length === 0 && isComplete && (
        <EmptyState
          icon="map-search-outline"
          title="Nowhere we’re sure of"
          message="Try another time or a shorter stay, or move the map and look again."
          isCompact
        />
      )}
    </Sheet>
  );
}
