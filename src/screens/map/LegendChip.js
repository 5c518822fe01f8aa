import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Callout } from '../../components/Callout';
import { Chip } from '../../components/Chip';
import { Dialog } from '../../components/Dialog';
import { Legend } from '../../components/Legend';
import { RADIUS } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';

/** @param {{ isForStay: boolean }} props */
export function LegendChip({ isForStay }) {
  const { tones } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip label="Colour key" text="Key" onPress={() => setIsOpen(true)}>
        <View style={styles.dots}>
          {Object.values(tones).map(({ solid }) => (
            <View key={solid} style={[styles.dot, { backgroundColor: solid }]} />
          ))}
        </View>
      </Chip>
      {isOpen && (
        <Dialog title="Colour key" onClose={() => setIsOpen(false)}>
          <Legend isForStay={isForStay} />
          <Callout
            tone="grey"
            icon="information-outline"
            message="Short, thick marks are bays. Red bays with a price are ones you can pay for. A kerb with no mark isn’t known to be free."
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 3 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
