import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { TOUCH_TARGET } from '../../../theme/layout';

/** @param {{ icon: string, name: string, value: string, actionIcon?: string }} props */
export function TermRow({ icon, name, value, actionIcon }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} />
      <View style={styles.text}>
        <AppText colour="secondary">{name}</AppText>
        <AppText variant="bodyStrong">{value}</AppText>
      </View>
      {actionIcon && <Icon name={actionIcon} size={18} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
});
