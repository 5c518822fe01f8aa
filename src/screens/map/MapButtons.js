import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useDeviceLocation } from '../../context/DeviceLocationContext';
import { useParkedSpot } from '../../context/ParkedSpotContext';
import { useToast } from '../../context/ToastContext';
import { useSystemLinks } from '../../hooks/useSystemLinks';
import { RADIUS, SCREEN_MARGIN, SHADOWS, TOUCH_TARGET } from '../../theme/layout';
import { COMPACT_TEXT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { isInLondon } from '../../utils/london';

/**
 * The buttons in the map's corner: my car, locate me and nearby parking.
 * @param {object} props
 * @param {number} props.bottom
 * @param {(centre: import('../../utils/geometry').LatLng) => void} props.onMoveCamera
 * @param {() => void} props.onListNearby
 */
export function MapButtons({ bottom, onMoveCamera, onListNearby }) {
  const { colours } = useTheme();
  const { spot } = useParkedSpot();
  const { location, requestLocation } = useDeviceLocation();
  const showToast = useToast();
  const { openAppSettings } = useSystemLinks();
  const [isExplainingLocation, setIsExplainingLocation] = useState(false);

  async function centreOnDevice() {
    const { status, position, canAskAgain } = await requestLocation();
    if (position && isInLondon(position)) {
      onMoveCamera(position);
    } else if (position) {
      showToast('Kerblight covers only London');
    }
    setIsExplainingLocation(status === 'denied' && !canAskAgain);
  }

  return (
    <View style={[styles.buttons, { bottom }]}>
      {spot && (
        <Touchable
          label="Show my car"
          onPress={() => onMoveCamera(spot)}
          style={[styles.button, { backgroundColor: colours.notice }]}
        >
          <Icon name="car" size={22} colour="onNavy" />
        </Touchable>
      )}
      <Touchable
        label="Show my location"
        onPress={centreOnDevice}
        style={[styles.button, { backgroundColor: colours.surface }]}
      >
        <Icon name="navigation-variant" size={22} colour={location.position ? 'location' : 'secondary'} />
      </Touchable>
      <Touchable
        label="Nearby parking"
        onPress={onListNearby}
        style={[styles.button, styles.wide, { backgroundColor: colours.surface }]}
      >
        <Icon name="format-list-bulleted" />
        <AppText variant="choice" maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
          Nearby
        </AppText>
      </Touchable>
      {isExplainingLocation && (
        <ConfirmDialog
          title="Turn on location"
          message="Allow location for Kerblight in your phone’s settings to see the rules around you. You can always search instead."
          confirmLabel="Open settings"
          cancelLabel="Not now"
          onConfirm={openAppSettings}
          onClose={() => setIsExplainingLocation(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    alignItems: 'flex-end',
    gap: 10,
    paddingBottom: 12,
    pointerEvents: 'box-none',
  },
  button: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    boxShadow: SHADOWS.floating,
  },
  wide: { flexDirection: 'row', gap: 6, paddingHorizontal: 14 },
});
