import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useTabBarInset } from '../hooks/useTabBarInset';
import { RADIUS, SCREEN_MARGIN, SHADOWS, TAB_BAR_HEIGHT } from '../theme/layout';
import { COMPACT_TEXT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

// VoiceOver has no trait for the tab role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS = {
  Map: { label: 'Map', icon: 'map-outline', selectedIcon: 'map' },
  Parked: { label: 'My car', icon: 'car-outline', selectedIcon: 'car' },
  Coverage: { label: 'Coverage', icon: 'chart-donut', selectedIcon: 'chart-donut' },
  Settings: { label: 'Settings', icon: 'cog-outline', selectedIcon: 'cog' },
};

function Tab({ name, isSelected, onPress }) {
  const { colours } = useTheme();
  const { label, icon, selectedIcon } = TABS[name];
  const colour = isSelected ? 'brand' : 'text';
  return (
    <Touchable
      role={TAB_ROLE}
      label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.tab, isSelected && { backgroundColor: colours.surface }]}
    >
      <Icon name={isSelected ? selectedIcon : icon} size={24} colour={colour} />
      <AppText
        variant="captionStrong"
        colour={colour}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/**
 * The floating pill of tabs. Its own fill keeps it legible where the platform has no blur.
 * @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props
 */
export function TabBar({ state, descriptors, navigation }) {
  const { colours, isDark } = useTheme();
  const paddingBottom = useTabBarInset() - TAB_BAR_HEIGHT;
  const selectedRoute = state.routes[state.index];

  if (descriptors[selectedRoute.key].options.tabBarStyle?.display === 'none') {
    return null;
  }
  return (
    <View style={[styles.container, { paddingBottom }]}>
      {selectedRoute.name !== 'Map' && (
        <LinearGradient
          colors={[`${colours.background}00`, colours.background]}
          locations={[0, 0.4]}
          style={[StyleSheet.absoluteFill, styles.fade]}
        />
      )}
      <View style={styles.pill}>
        <BlurView
          intensity={60}
          tint={isDark ? 'dark' : 'light'}
          style={[StyleSheet.absoluteFill, styles.blur]}
        />
        <View role="tablist" style={[styles.tabs, { backgroundColor: colours.tabBar }]}>
          {state.routes.map((route) => (
            <Tab
              key={route.key}
              name={route.name}
              isSelected={route === selectedRoute}
              onPress={() => navigation.navigate(route.name)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: 24,
    paddingHorizontal: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  fade: { pointerEvents: 'none' },
  pill: { width: '100%', maxWidth: 312, borderRadius: RADIUS.pill, boxShadow: SHADOWS.floating },
  blur: { borderRadius: RADIUS.pill, overflow: 'hidden' },
  tabs: { height: TAB_BAR_HEIGHT, flexDirection: 'row', padding: 4, borderRadius: RADIUS.pill },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
