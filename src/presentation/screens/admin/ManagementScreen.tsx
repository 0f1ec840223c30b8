import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../domain/text';
import { Header } from '../../components/frame/Header';
import { Screen } from '../../components/frame/Screen';
import { formatBadgeCount, IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { GUTTER, SPACING } from '../../constants/layout';
import { useRouteParams, type Routes } from '../../navigation/types';
import { ReportQueue } from '../moderation/ReportQueue';
import { ApplicantQueue } from './applicants/ApplicantQueue';
import { PropertySettings } from './property/PropertySettings';
import { useQueueCounts } from './useQueueCounts';

function formatSegmentLabel(title: string, count: number): string {
  return joinDetails(title, count > 0 && formatBadgeCount(count));
}

export function ManagementScreen() {
  const { navigate, setParams } = useNavigation<NavigationProp<Routes, 'Management'>>();
  // A route param, so that a notification can switch the section while this screen is open.
  const { section } = useRouteParams<'Management'>();
  const { applicantCount, reportCount } = useQueueCounts();
  const membersButton = (
    <IconButton icon="people" label="Members" onPress={() => navigate('Members')} />
  );
  return (
    <Screen header={<Header title="Management" trailing={membersButton} />}>
      <View style={styles.segments}>
        <SegmentedControl
          options={[
            { value: 'applicants', label: formatSegmentLabel('Verify', applicantCount) },
            { value: 'reports', label: formatSegmentLabel('Reports', reportCount) },
            { value: 'property', label: 'Property' },
          ]}
          value={section}
          onChange={value => setParams({ section: value })}
        />
      </View>
      {section === 'applicants' && <ApplicantQueue />}
      {section === 'reports' && <ReportQueue />}
      {section === 'property' && <PropertySettings />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: GUTTER, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
