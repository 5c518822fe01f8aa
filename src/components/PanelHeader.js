import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/**
 * The title row of a sheet or dialog, with its close button.
 * @param {{ title: string, subtitle?: string, onClose: () => void }} props
 */
export function PanelHeader({ title, subtitle, onClose }) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="detail" colour="secondary">
            {subtitle}
          </AppText>
        )}
      </View>
      <IconButton icon="close" label="Close" hasDisc onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 20, paddingRight: 14, paddingBottom: 8 },
  titles: { flex: 1 },
});
