import { useState } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useLocalData } from '../../context/LocalDataContext';
import { useReports } from '../../context/ReportsContext';
import { formatCount } from '../../utils/formatText';

/** @returns {import('react').ReactElement} */
export function ClearDataButton() {
  const { clearLocalData } = useLocalData();
  const { queuedCount } = useReports();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="destructive" label="Clear local data" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Clear local data?"
          message="This removes your parked spot and its reminder, your permits, reports and recent searches, and the rules saved for offline use."
          confirmLabel="Clear everything"
          cancelLabel="Keep my data"
          isDestructive
          onConfirm={clearLocalData}
          onClose={() => setIsConfirming(false)}
        >
          {queuedCount > 0 && (
            <Callout tone="red" message={`${formatCount(queuedCount, 'unsent report')} will be lost.`} />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
