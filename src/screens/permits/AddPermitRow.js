import { useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { PickerDialog } from '../../components/PickerDialog';
import { RequestPlaceholder } from '../../components/RequestPlaceholder';
import { useBoroughs } from '../../context/BoroughsContext';
import { formatCount } from '../../utils/formatText';

function AddPermitDialog({ onAdd, onClose }) {
  const { boroughs, hasFailed, retry } = useBoroughs();
  const [boroughId, setBoroughId] = useState(null);

  if (!boroughs) {
    return (
      <Dialog title="Which borough?" onClose={onClose}>
        <RequestPlaceholder subject="the zones" hasFailed={hasFailed} onRetry={retry} isCompact />
      </Dialog>
    );
  }

  const borough = boroughs.find(({ id }) => id === boroughId);
  if (!borough) {
    const options = boroughs
      .filter(({ permit_zones: zones }) => zones.length > 0)
      .map(({ id, name, permit_zones: zones }) => ({
        value: id,
        label: name,
        detail: formatCount(zones.length, 'zone'),
      }));
    return (
      <PickerDialog title="Which borough?" options={options} onChoose={setBoroughId} onClose={onClose} />
    );
  }

  function chooseZone(zoneCode) {
    onClose();
    onAdd({ borough_id: borough.id, zone_code: zoneCode });
  }

  const options = borough.permit_zones.map((zoneCode) => ({ value: zoneCode, label: zoneCode }));
  return (
    <PickerDialog
      title={`Which ${borough.name} zone?`}
      options={options}
      onChoose={chooseZone}
      onClose={onClose}
    />
  );
}

/** @param {{ onAdd: (permit: { borough_id: string, zone_code: string }) => void }} props */
export function AddPermitRow({ onAdd }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="plus"
        title="Add a resident permit"
        detail="It counts in bays that name its zone"
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AddPermitDialog onAdd={onAdd} onClose={() => setIsOpen(false)} />}
    </>
  );
}
