import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/ScrollScreen';

/** @param {import('react-error-boundary').FallbackProps} props */
export function ErrorScreen({ resetErrorBoundary }) {
  return (
    <ScrollScreen title="Kerblight">
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your parked spot, reminder and reports are safe."
      >
        <Button label="Restart" onPress={resetErrorBoundary} />
      </EmptyState>
    </ScrollScreen>
  );
}
