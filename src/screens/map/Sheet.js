import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeOutDown, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { PanelHeader } from '../../components/PanelHeader';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SHADOWS } from '../../theme/layout';
import { COMPACT_TEXT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

const COLLAPSED_CONTENT_HEIGHT = 476;
const MAX_COLLAPSED_FRACTION = 0.66;
const EXIT_ANIMATION = FadeOutDown.duration(150);
// Lets a row inside the sheet scroll sideways without dragging the sheet.
const DRAG_THRESHOLD = [-6, 6];

/** @returns {number} How much of the map a collapsed sheet covers, in points. */
export function useCollapsedSheetHeight() {
  const maxHeight = Math.round(useSafeAreaFrame().height * MAX_COLLAPSED_FRACTION);
  return Math.min(COLLAPSED_CONTENT_HEIGHT + useSafeAreaInsets().bottom, maxHeight);
}

/**
 * A bottom sheet over the map. Render it only while it is open. `footer` stays in view at both heights.
 * @param {import('react').PropsWithChildren<{
 *   title: string,
 *   subtitle: string,
 *   onClose: () => void,
 *   footer?: import('react').ReactNode,
 *   shouldExpand?: boolean,
 * }>} props
 */
export function Sheet({ title, subtitle, onClose, footer, shouldExpand = false, children }) {
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  const collapsedHeight = useCollapsedSheetHeight();
  const hasLargeText = useWindowDimensions().fontScale > COMPACT_TEXT_SCALE;
  const sheetRef = useRef(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [footerHeight, setFooterHeight] = useState(insets.bottom);
  const surface = { backgroundColor: colours.surface };

  // The footer slides with the sheet, so that the second tap of a double tap on the map cannot press it.
  const animatedIndex = useSharedValue(-1);
  const footerOffset = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, -animatedIndex.value) * collapsedHeight }],
  }));

  return (
    <Animated.View
      exiting={EXIT_ANIMATION}
      onAccessibilityEscape={onClose}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        ref={sheetRef}
        index={shouldExpand || hasLargeText ? 1 : 0}
        animatedIndex={animatedIndex}
        snapPoints={[collapsedHeight, '100%']}
        topInset={insets.top + 4}
        enableDynamicSizing={false}
        enablePanDownToClose
        activeOffsetY={DRAG_THRESHOLD}
        // An accessible container would hide its buttons from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={null}
        style={[styles.sheet, surface]}
        onChange={(index) => setIsExpanded(index === 1)}
        onClose={onClose}
      >
        <Touchable
          label={isExpanded ? 'Show less' : 'Show more'}
          aria-expanded={isExpanded}
          hitSlop={12}
          onPress={() => sheetRef.current.snapToIndex(isExpanded ? 0 : 1)}
          style={styles.handle}
        >
          <View style={[styles.handleBar, { backgroundColor: colours.divider }]} />
        </Touchable>
        <BottomSheetScrollView contentContainerStyle={{ paddingBottom: footerHeight + 16 }}>
          <PanelHeader title={title} subtitle={subtitle} onClose={onClose} />
          <View style={styles.content}>{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
      {footer && (
        <Animated.View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[
            styles.footer,
            footerOffset,
            surface,
            { borderColor: colours.divider, paddingBottom: Math.max(insets.bottom, 4) },
          ]}
        >
          {footer}
        </Animated.View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: 24, borderTopRightRadius: 24, boxShadow: SHADOWS.sheet },
  handle: { alignSelf: 'center', paddingHorizontal: 40, paddingVertical: 8 },
  handleBar: { width: 40, height: 5, borderRadius: RADIUS.pill },
  content: { gap: 12, paddingHorizontal: 20, paddingTop: 4 },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: 2,
    paddingHorizontal: 20,
    paddingTop: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
