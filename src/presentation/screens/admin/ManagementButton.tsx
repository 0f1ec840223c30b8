import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/IconButton';
import { useQueueCounts } from './useQueueCounts';

export function ManagementButton() {
  const { navigate } = useNavigation();
  const { applicantCount, reportCount } = useQueueCounts();
  const section = applicantCount === 0 && reportCount > 0 ? 'reports' : 'applicants';
  return (
    <IconButton
      icon="admin-panel-settings"
      label="Management"
      count={applicantCount + reportCount}
      onPress={() => navigate('Management', { section })}
    />
  );
}
