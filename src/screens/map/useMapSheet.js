import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useSegments } from '../../hooks/useSegments';
import { getBoundsAround } from '../../utils/geometry';

/** @typedef {import('../../utils/geometry').LatLng} LatLng */

/**
 * Closing a sheet that has a `parent` returns to that sheet.
 * @typedef {{ type: 'plan' }
 *   | { type: 'nearby', origin: LatLng, filter: string }
 *   | { type: 'street', segmentId: string, position: LatLng, parent?: SheetState }} SheetState
 */

// Reaches into the neighbouring tile when the position is on a tile's edge.
const LOOKUP_RADIUS_METRES = 30;

/**
 * Holds the one open sheet. While it is open the tab bar is hidden and Android's back button closes it.
 * @returns {{
 *   sheet: SheetState | null,
 *   selectedSegment: import('../../services/apiTypes').Segment | null,
 *   setSheet: (sheet: SheetState | null) => void,
 *   closeSheet: () => void,
 * }} A street's sheet is null until its segment has loaded.
 */
export function useMapSheet() {
  const navigation = useNavigation();
  const [requestedSheet, setSheet] = useState(null);
  const closeSheet = useCallback(() => setSheet((current) => current?.parent ?? null), []);

  const isStreet = requestedSheet?.type === 'street';
  const { segments } = useSegments(
    isStreet ? getBoundsAround(requestedSheet.position, LOOKUP_RADIUS_METRES) : null,
  );
  const selectedSegment = segments.find(({ id }) => id === requestedSheet.segmentId) ?? null;
  const sheet = isStreet && !selectedSegment ? null : requestedSheet;
  const isOpen = sheet !== null;

  useEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: isOpen ? 'none' : 'flex' } });
  }, [navigation, isOpen]);

  useFocusEffect(
    useCallback(() => {
      if (!isOpen || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        closeSheet();
        return true;
      });
      return () => subscription.remove();
    }, [isOpen, closeSheet]),
  );

  return { sheet, selectedSegment, setSheet, closeSheet };
}
