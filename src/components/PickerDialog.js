import { Dialog } from './Dialog';
import { DividedList } from './DividedList';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/**
 * A dialog for choosing one option from a list.
 * @param {object} props
 * @param {string} props.title
 * @param {{ value: string, label: string, detail?: string }[]} props.options
 * @param {string} [props.value]
 * @param {(value: string) => void} props.onChoose
 * @param {() => void} props.onClose
 */
export function PickerDialog({ title, options, value, onChoose, onClose }) {
  return (
    <Dialog title={title} onClose={onClose}>
      <DividedList>
        {options.map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            detail={option.detail}
            spokenValue={option.value === value ? 'selected' : undefined}
            onPress={() => onChoose(option.value)}
          >
            {option.value === value && <Icon name="check-circle" size={22} />}
          </ListRow>
        ))}
      </DividedList>
    </Dialog>
  );
}
