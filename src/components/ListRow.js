import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';

/**
 * A row with a title and a detail line. `children` go at its end.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.detail]
 * @param {string} [props.icon]
 * @param {import('../rules/ruleKinds').StatusColour} [props.tone]
 * @param {() => void} [props.onPress]
 * @param {string} [props.spokenValue] What a screen reader says in place of `children`.
 * @param {boolean} [props.hasChevron]
 * @param {import('react').ReactNode} [props.children]
 */
export function ListRow({ title, detail, icon, tone, onPress, spokenValue, hasChevron = false, children }) {
  const content = (
    <>
      {icon && <IconDisc name={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {Boolean(detail) && (
          <AppText variant="detail" colour="secondary">
            {detail}
          </AppText>
        )}
      </View>
      {children}
      {hasChevron && <Icon name="chevron-right" colour="secondary" />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  const label = [title, detail, spokenValue].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  text: { flex: 1 },
});
