import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TopFade } from '../../components/TopFade';
import { useDeviceLocation } from '../../context/DeviceLocationContext';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { MapButtons } from './MapButtons';
import { MapNotices } from './MapNotices';
import { MapTopBar, TOP_BAR_HEIGHTS } from './MapTopBar';
import { NearbySheet } from './NearbySheet';
import { ParkingMap } from './ParkingMap';
import { PlanSheet } from './PlanSheet';
import { Reticle } from './Reticle';
import { SearchBar } from './SearchBar';
import { useCollapsedSheetHeight } from './Sheet';
import { SIGNS_BANNER_HEIGHT, SignsBanner } from './SignsBanner';
import { StreetSheet } from './streetSheet/StreetSheet';
import { useMapCamera } from './useMapCamera';
import { useMapSheet } from './useMapSheet';
import { useVisibleSegments } from './useVisibleSegments';
import { WelcomeDialog } from './WelcomeDialog';

const SELECTION_ZOOM = 18;

// The padding keeps the map's centre and Google's logo clear of the controls and the sheet.
function useMapPadding({ isSheetOpen, hasSearchBar }) {
  const top =
    useSafeAreaInsets().top + (hasSearchBar ? TOP_BAR_HEIGHTS.withSearch : TOP_BAR_HEIGHTS.withoutSearch);
  const sheetHeight = useCollapsedSheetHeight();
  const controlsHeight = useTabBarInset() + SIGNS_BANNER_HEIGHT;
  const bottom = isSheetOpen ? sheetHeight : controlsHeight;
  return useMemo(() => ({ top, bottom, left: 0, right: 0 }), [top, bottom]);
}

/**
 * Other screens pass a `target`: with a `label` it is marked, and with a `segmentId` its sheet opens.
 * @param {{ route: { params?: { target?: { lat: number, lng: number, label?: string, segmentId?: string } } } }} props
 */
export function MapScreen({ route }) {
  const { location } = useDeviceLocation();
  const { sheet, selectedSegment, setSheet, closeSheet } = useMapSheet();
  const isSheetOpen = sheet !== null;
  // On a short screen, the search bar and a sheet together would leave no map.
  const hasSearchBar = !(useIsShortScreen() && isSheetOpen);
  const padding = useMapPadding({ isSheetOpen, hasSearchBar });
  const { camera, hasMoved, moveCamera, cameraProps } = useMapCamera(padding);
  const segmentsState = useVisibleSegments(camera, padding);

  const [shownTarget, setShownTarget] = useState(null);
  const [markedPlace, setMarkedPlace] = useState(null);
  const target = route.params?.target;
  if (target && target !== shownTarget) {
    setShownTarget(target);
    setMarkedPlace(target.label ? target : null);
    moveCamera(target);
    setSheet(target.segmentId ? { type: 'street', segmentId: target.segmentId, position: target } : null);
  }

  function openStreetSheet(segmentId, position) {
    setSheet({ type: 'street', segmentId, position, parent: sheet?.type === 'nearby' ? sheet : null });
    moveCamera(position, Math.max(camera.zoom, SELECTION_ZOOM));
  }

  return (
    <View style={styles.screen}>
      <ParkingMap
        {...cameraProps}
        currentCamera={camera}
        segments={segmentsState.segments}
        selectedSegment={selectedSegment}
        markedPlace={markedPlace}
        onSelectSegment={openStreetSheet}
        onDeselect={() => setSheet(null)}
      />
      {selectedSegment && !location.position && <Reticle padding={padding} />}
      <TopFade hasBlur />
      <MapTopBar
        searchBar={
          hasSearchBar && (
            <SearchBar placeLabel={markedPlace?.label} onClearPlace={() => setMarkedPlace(null)} />
          )
        }
        onPlanStay={() => setSheet({ type: 'plan' })}
      >
        <MapNotices segmentsState={segmentsState} isSheetOpen={isSheetOpen} hasMapMoved={hasMoved} />
      </MapTopBar>
      {!sheet && <SignsBanner />}
      {!sheet && (
        <MapButtons
          bottom={padding.bottom}
          onMoveCamera={moveCamera}
          onListNearby={() => setSheet({ type: 'nearby', origin: camera.centre, filter: 'allowed' })}
        />
      )}
      {sheet?.type === 'plan' && <PlanSheet onClose={closeSheet} />}
      {sheet?.type === 'nearby' && (
        <NearbySheet
          origin={sheet.origin}
          filter={sheet.filter}
          onChangeFilter={(filter) => setSheet({ ...sheet, filter })}
          onSelectSegment={openStreetSheet}
          onClose={closeSheet}
        />
      )}
      {selectedSegment && (
        <StreetSheet
          segment={selectedSegment}
          mapCentre={camera.centre}
          onParked={() => setSheet(null)}
          onClose={closeSheet}
        />
      )}
      <WelcomeDialog />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
