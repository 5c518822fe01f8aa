import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SCREEN_MARGIN, SHADOWS } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { PanelHeader } from './PanelHeader';

/**
 * A modal card. Render it only while it is open. `children` scroll; `actions` stay in view.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {() => void} props.onClose
 * @param {import('react').ReactNode} [props.children]
 * @param {import('react').ReactNode} [props.actions]
 */
export function Dialog({ title, message, onClose, children, actions }) {
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  const safeArea = { paddingTop: insets.top + SCREEN_MARGIN, paddingBottom: insets.bottom + SCREEN_MARGIN };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={onClose}
    >
      <View style={[styles.backdrop, safeArea, { backgroundColor: colours.backdrop }]}>
        <Pressable
          accessible={false}
          focusable={false}
          aria-hidden
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View onAccessibilityEscape={onClose} style={[styles.card, { backgroundColor: colours.surface }]}>
          <PanelHeader title={title} onClose={onClose} />
          <ScrollView key={title} contentContainerStyle={styles.content} alwaysBounceVertical={false}>
            {message && <AppText colour="secondary">{message}</AppText>}
            {children}
          </ScrollView>
          {actions && <View style={styles.actions}>{actions}</View>}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SCREEN_MARGIN },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    paddingVertical: 12,
    borderRadius: RADIUS.large,
    boxShadow: SHADOWS.floating,
  },
  content: { gap: 12, paddingHorizontal: 20, paddingBottom: 8 },
  actions: { gap: 4, paddingHorizontal: 20, paddingTop: 12 },
});
