import { StyleSheet } from 'react-native';
import type { KnownIssue } from '../../../../domain/knownIssue';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/forms/Field';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useLiveList } from '../../../hooks/useLiveList';
import { useColors } from '../../../hooks/useTheme';
import { useMemberServices } from '../../../providers/contexts';
import { getStatusBadge } from '../requestDisplay';
import { useIssueFollow } from './useIssueFollow';

interface FollowProps {
  onFollowed(knownIssueId: string): void;
}

function IssueSuggestion({ issue, onFollowed }: FollowProps & { issue: KnownIssue }) {
  const colors = useColors();
  const { relation, isSaving, followIssue } = useIssueFollow(issue.id);

  async function followSuggestion(): Promise<void> {
    if (await followIssue()) {
      onFollowed(issue.id);
    }
  }

  return (
    <Card style={[styles.card, { borderColor: colors.primary }]}>
      <Text variant="bodyStrong">{issue.title}</Text>
      <Row gap="sm" isWrapping justify="space-between">
        <Badge {...getStatusBadge(issue.status)} />
        {relation === 'none' ? (
          <Button
            label="Me too"
            accessibilityLabel={`Me too: ${issue.title}`}
            icon="front-hand"
            variant="tonal"
            isCompact
            isLoading={isSaving}
            onPress={followSuggestion}
          />
        ) : (
          <Text variant="caption" isSecondary>
            {relation === 'reporter' ? 'You reported this' : "You're following this"}
          </Text>
        )}
      </Row>
    </Card>
  );
}

/** Offers the area's known issues in the request form, so that nobody files a duplicate. */
export function AreaIssues({ areaId, onFollowed }: FollowProps & { areaId: string }) {
  const { rows } = useLiveList(useMemberServices().maintenance.watchOpenIssues(areaId));
  if (rows.length === 0) {
    return null;
  }
  return (
    <Field
      label="The office already knows about"
      hint="Same problem? Follow it to get its updates. Something else? Describe it below."
    >
      <Column gap="sm" aria-live="polite">
        {rows.map(issue => (
          <IssueSuggestion key={issue.id} issue={issue} onFollowed={onFollowed} />
        ))}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({ card: { borderWidth: 1 } });
