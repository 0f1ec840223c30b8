import { memo } from 'react';
import type { RosterEntryInput } from '../../../../domain/roster';
import { Card } from '../../../components/Card';
import { PersonSummary } from '../PersonSummary';

export const RosterEntryCard = memo(function RosterEntryCardView(props: {
  entry: RosterEntryInput;
}) {
  return (
    <Card>
      <PersonSummary person={props.entry} />
    </Card>
  );
});
