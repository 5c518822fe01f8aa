import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { RequestPlaceholder } from '../../components/RequestPlaceholder';
import { Screen } from '../../components/Screen';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useBoroughs } from '../../context/BoroughsContext';
import { useDeviceLocation } from '../../context/DeviceLocationContext';
import { CENTRAL_LONDON, findBoroughAt } from '../../utils/london';
import { BoroughCoverage } from './BoroughCoverage';
import { BoroughPicker } from './BoroughPicker';

/** @returns {import('react').ReactElement} */
export function CoverageScreen() {
  const { boroughs, hasFailed, retry } = useBoroughs();
  const { position } = useDeviceLocation().location;
  const [chosenId, setChosenId] = useState(null);

  if (!boroughs) {
    return (
      <ScrollScreen title="Coverage">
        <RequestPlaceholder subject="coverage" hasFailed={hasFailed} onRetry={retry} />
      </ScrollScreen>
    );
  }
  if (boroughs.length === 0) {
    return (
      <ScrollScreen title="Coverage">
        <EmptyState
          icon="chart-donut"
          title="Nothing mapped yet"
          message="No borough has been added. Check back later."
        />
      </ScrollScreen>
    );
  }

  const borough =
    boroughs.find(({ id }) => id === chosenId) ??
    (position && findBoroughAt(boroughs, position)) ??
    findBoroughAt(boroughs, CENTRAL_LONDON) ??
    boroughs[0];
  return (
    <Screen
      title="Coverage"
      action={<BoroughPicker boroughs={boroughs} borough={borough} onChoose={setChosenId} />}
    >
      <BoroughCoverage key={borough.id} listedBorough={borough} />
    </Screen>
  );
}
