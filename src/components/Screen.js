import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '../theme/layout';
import { COMPACT_TEXT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { TopFade } from './TopFade';

/**
 * @typedef {object} ScreenProps
 * @property {string} title
 * @property {() => void} [onBack] Shows a back button.
 * @property {import('react').ReactNode} [action] Goes at the end of the title's line.
 * @property {import('react').ReactNode} children
 */

/**
 * A titled screen that stays clear of the status bar and the keyboard.
 * @param {ScreenProps} props
 */
export function Screen({ title, onBack, action, children }) {
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { backgroundColor: colours.background }]}>
      <TopFade />
      <View style={[styles.header, onBack && styles.headerWithBack, { marginTop: insets.top }]}>
        {onBack && <IconButton icon="chevron-left" size={30} colour="title" label="Back" onPress={onBack} />}
        <AppText
          role="heading"
          variant="largeTitle"
          colour="title"
          maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SCREEN_MARGIN },
  headerWithBack: { paddingLeft: 0 },
  title: { flex: 1 },
});
