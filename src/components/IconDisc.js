import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';

/**
 * An icon on a disc, in the brand tint or in a status colour.
 * @param {{ name: string, size?: number, tone?: import('../rules/ruleKinds').StatusColour }} props
 */
export function IconDisc({ name, size = 38, tone }) {
  const { colours, tones } = useTheme();
  const backgroundColor = tones[tone]?.solid ?? colours.tint;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.53)} colour={tones[tone]?.onSolid} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
