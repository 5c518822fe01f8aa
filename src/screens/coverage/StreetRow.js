import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { RADIUS } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { CONFIDENCE_BADGES } from '../../utils/confidenceText';

/**
 * One row of the street list. The first and last rows round the corners of the card that the rows form.
 * @param {{ street: import('../../services/apiTypes').Street, isFirst: boolean, isLast: boolean, onPress: () => void }} props
 */
export function StreetRow({ street, isFirst, isLast, onPress }) {
  const { colours } = useTheme();
  const badge = CONFIDENCE_BADGES[street.confidence];
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colours.surface },
      ]}
    >
      {!isFirst && <Divider />}
      <ListRow
        title={street.street_name}
        spokenValue={`confidence: ${badge.label}`}
        hasChevron
        onPress={onPress}
      >
        <Badge {...badge} />
      </ListRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 16, paddingRight: 12 },
  first: { borderTopLeftRadius: RADIUS.large, borderTopRightRadius: RADIUS.large },
  last: { borderBottomLeftRadius: RADIUS.large, borderBottomRightRadius: RADIUS.large },
});
