import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { BaseMap } from '../../components/map/BaseMap';
import { BubblePin } from '../../components/map/BubblePin';
import { SegmentLines } from '../../components/map/SegmentLines';
import { useDeviceLocation } from '../../context/DeviceLocationContext';
import { useParkedSpot } from '../../context/ParkedSpotContext';
import { useParkingQuery } from '../../hooks/useParkingQuery';
import { createEvaluator } from '../../rules/evaluator';
import { getMetresPerPoint } from '../../utils/viewport';
import { BayLabels } from './BayLabels';
import { findTappedSegment } from './findTappedSegment';
import { selectBayLabels } from './selectBayLabels';

/** @typedef {import('../../services/apiTypes').Segment} Segment */
/** @typedef {import('../../utils/geometry').LatLng} LatLng */

/**
 * The map with everything drawn on it. Other props go to the map.
 * @param {object} props
 * @param {import('../../utils/viewport').Camera} props.currentCamera
 * @param {Segment[]} props.segments
 * @param {Segment | null} props.selectedSegment
 * @param {LatLng & { label: string } | null} props.markedPlace
 * @param {(segmentId: string, position: LatLng) => void} props.onSelectSegment
 * @param {() => void} props.onDeselect
 */
export function ParkingMap({
  currentCamera,
  segments,
  selectedSegment,
  markedPlace,
  onSelectSegment,
  onDeselect,
  ...mapProps
}) {
  const navigation = useNavigation();
  const { location } = useDeviceLocation();
  const { spot } = useParkedSpot();
  const query = useParkingQuery();
  const evaluateSegment = useMemo(() => createEvaluator(query), [query]);
  const labels = useMemo(() => {
    const pins = [spot, markedPlace].filter(Boolean);
    // A label could cover the selected bay.
    return selectedSegment ? [] : selectBayLabels(segments, { evaluateSegment, camera: currentCamera, pins });
  }, [segments, selectedSegment, evaluateSegment, currentCamera, spot, markedPlace]);

  function selectTappedSegment({ nativeEvent }) {
    // A marker's press also reaches the map.
    if (nativeEvent.action === 'marker-press') {
      return;
    }
    const position = { lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude };
    const match = findTappedSegment(segments, position, getMetresPerPoint(currentCamera));
    if (match) {
      onSelectSegment(match.segment.id, match.point);
    } else {
      onDeselect();
    }
  }

  return (
    <BaseMap
      {...mapProps}
      testID="parking-map"
      showsUserLocation={location.position !== null}
      onPress={selectTappedSegment}
      onPoiClick={selectTappedSegment}
    >
      <SegmentLines segments={segments} selectedSegment={selectedSegment} evaluateSegment={evaluateSegment} />
      <BayLabels labels={labels} onPress={onSelectSegment} />
      {markedPlace && <BubblePin position={markedPlace} icon="map-marker" label={markedPlace.label} />}
      {spot && (
        <BubblePin
          position={spot}
          icon="car"
          label="Your parked car"
          onPress={() => navigation.navigate('Parked')}
        />
      )}
    </BaseMap>
  );
}
