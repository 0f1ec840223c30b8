import { StyleSheet, View } from 'react-native';
import { REQUEST_STATUSES, type RequestStatus } from '../../../domain/requestStatus';
import { Row } from '../../components/Stack';
import { RADIUS } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';

const STEPS: RequestStatus[] = REQUEST_STATUSES.filter(status => status !== 'cancelled');

/** Decorative: the status badge beside it carries the meaning. */
export function StatusProgress({ status }: { status: RequestStatus }) {
  const { primary, divider } = useColors();
  const stepIndex = STEPS.indexOf(status);
  if (stepIndex < 0) {
    return null;
  }
  return (
    <Row aria-hidden gap="xs">
      {STEPS.map((step, index) => (
        <View
          key={step}
          style={[styles.step, { backgroundColor: index <= stepIndex ? primary : divider }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ step: { flex: 1, height: 4, borderRadius: RADIUS.full } });
