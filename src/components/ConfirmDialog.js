import { Button } from './Button';
import { Dialog } from './Dialog';

/**
 * Asks before an action. For a destructive one, cancelling is the prominent button.
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.message
 * @param {string} props.confirmLabel
 * @param {string} props.cancelLabel
 * @param {() => void} props.onConfirm
 * @param {() => void} props.onClose Called after confirming too.
 * @param {boolean} [props.isDestructive]
 * @param {import('react').ReactNode} [props.children]
 */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isDestructive = false,
  ...dialogProps
}) {
  function confirmAction() {
    onClose();
    onConfirm();
  }

  const actions = isDestructive ? (
    <>
      <Button label={cancelLabel} onPress={onClose} />
      <Button variant="destructive" label={confirmLabel} onPress={confirmAction} />
    </>
  ) : (
    <>
      <Button label={confirmLabel} onPress={confirmAction} />
      <Button variant="text" label={cancelLabel} onPress={onClose} />
    </>
  );
  return <Dialog {...dialogProps} onClose={onClose} actions={actions} />;
}
