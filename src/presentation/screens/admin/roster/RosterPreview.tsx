import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RosterEntryInput, RosterError } from '../../../../domain/roster';
import { buildExcerpt, formatCount, joinDetails } from '../../../../domain/text';
import type { RosterFile } from '../../../../infrastructure/services/roster.service';
import { useBottomClearance } from '../../../components/frame/Screen';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Column } from '../../../components/Stack';
import { GUTTER, SPACING } from '../../../constants/layout';
import { RosterEntryCard } from './RosterEntryCard';

function formatSummary({ entries, errors }: RosterFile): string {
  if (entries.length === 0) {
    return 'Nothing can be imported. Fix what is listed below, then choose the file again.';
  }
  const ready = `${formatCount(entries.length, 'resident is', 'residents are')} ready.`;
  const skipped =
    errors.length > 0 ? ` ${formatCount(errors.length, 'row')} will be left out.` : '';
  return `${ready}${skipped} Importing replaces any earlier roster.`;
}

function ErrorCard({ error }: { error: RosterError }) {
  return (
    <Section>
      <ListRow
        icon="error-outline"
        tone="error"
        title={buildExcerpt(error.message)}
        subtitle={`Line ${error.line}`}
      />
    </Section>
  );
}

/** Lists the parsed entries, and each rejected row with its line and cause. */
export function RosterPreview({ file }: { file: RosterFile }) {
  const { entries, errors } = file;
  const [isErrorListShown, setIsErrorListShown] = useState(errors.length > 0);
  const paddingBottom = useBottomClearance();
  const errorTone = entries.length === 0 ? 'error' : 'warning';

  const header = (
    <Column gap="md" style={styles.header}>
      <Notice tone={errors.length > 0 ? errorTone : 'success'} message={formatSummary(file)} />
      {entries.length > 0 && errors.length > 0 && (
        <SegmentedControl
          options={[
            { value: true, label: joinDetails('Left out', errors.length.toLocaleString('en-US')) },
            { value: false, label: joinDetails('Ready', entries.length.toLocaleString('en-US')) },
          ]}
          value={isErrorListShown}
          onChange={setIsErrorListShown}
        />
      )}
    </Column>
  );
  return (
    <FlashList<RosterEntryInput | RosterError>
      data={isErrorListShown ? errors : entries}
      getItemType={item => ('line' in item ? 'error' : 'entry')}
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          {'line' in item ? <ErrorCard error={item} /> : <RosterEntryCard entry={item} />}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.md },
  cell: { paddingBottom: SPACING.md },
});
