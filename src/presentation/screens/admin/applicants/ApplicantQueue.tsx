import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { LiveList } from '../../../components/states/LiveList';
import { GUTTER, SPACING } from '../../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../../constants/typography';
import { ProgressBar } from '../ProgressBar';
import { SearchBar } from '../SearchBar';
import { ApplicantCard } from './ApplicantCard';
import { RosterMatchCard } from './RosterMatchCard';
import { useApplicants } from './useApplicants';
import { useBulkApproval } from './useBulkApproval';

export function ApplicantQueue() {
  const { navigate } = useNavigation();
  const [query, setQuery] = useState('');
  const { progress, confirmApproval } = useBulkApproval();
  const applicants = useApplicants(query, progress !== null);
  const { list, hasApplicants, getCheck } = applicants;
  const isMatchCardVisible = hasApplicants && query === '' && !progress;

  const selectButton = (
    <Button
      label="Select"
      accessibilityLabel="Select applicants"
      variant="text"
      maxFontScale={MAX_BAR_FONT_SCALE}
      isDisabled={progress !== null}
      onPress={() => navigate('SelectApplicants', { query })}
    />
  );
  return (
    <>
      {(hasApplicants || query !== '') && (
        <SearchBar
          label="Search applicants"
          value={query}
          onChangeText={setQuery}
          trailing={selectButton}
        />
      )}
      {progress && (
        <Card style={styles.progress}>
          <ProgressBar label="Approving" {...progress} />
        </Card>
      )}
      <LiveList
        list={list}
        topPadding={SPACING.sm}
        header={
          isMatchCardVisible && (
            <RosterMatchCard applicants={applicants} onApprove={confirmApproval} />
          )
        }
        empty={applicants.emptyState}
        renderRow={applicant => (
          <ApplicantCard key={applicant.id} applicant={applicant} check={getCheck(applicant)} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: GUTTER, marginTop: SPACING.sm, marginBottom: SPACING.xs },
});
