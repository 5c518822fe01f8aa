import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { PickerDialog } from '../../components/PickerDialog';
import { summariseCoverage } from './coverageText';

/** @typedef {import('../../services/apiTypes').Borough} Borough */

/** @param {{ boroughs: Borough[], borough: Borough, onChoose: (boroughId: string) => void }} props */
export function BoroughPicker({ boroughs, borough, onChoose }) {
  const [isOpen, setIsOpen] = useState(false);

  function chooseBorough(boroughId) {
    setIsOpen(false);
    onChoose(boroughId);
  }

  return (
    <View style={styles.picker}>
      <Chip
        label={`Change borough. ${borough.name}`}
        text={borough.name}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerDialog
          title="Choose a borough"
          options={boroughs.map((option) => ({
            value: option.id,
            label: option.name,
            detail: summariseCoverage(option),
          }))}
          value={borough.id}
          onChoose={chooseBorough}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { maxWidth: '50%', paddingVertical: 4 },
});
