import { ScrollContent } from '../../../components/frame/ScrollContent';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';

/** `error` is the reason that the last file could not be read. */
export function RosterInstructions({ error }: { error: string | null }) {
  return (
    <ScrollContent>
      {error && <Notice tone="error" message={error} />}
      <Column gap="xs">
        <Text role="heading" variant="heading">
          Verify everyone in one step
        </Text>
        <Text isSecondary>
          Save your list of residents as “CSV UTF-8”. You'll see what we understood before anything
          is saved. Only managers can see the roster.
        </Text>
      </Column>
      <Section title="Columns it needs, in any order">
        <ListRow icon="person" title="Name" subtitle="Or first name and last name" />
        <ListRow icon="mail-outline" title="E-mail" subtitle="The one they sign up with" />
        <ListRow icon="apartment" title="Tower" subtitle="“Tower B” or just “B”" />
        <ListRow icon="door-front" title="Unit" subtitle="As written, such as 1204 or 0012" />
      </Section>
      <Text variant="caption" isSecondary>
        Other columns are ignored and stay on this phone. Up to 50,000 rows and 10 MB.
      </Text>
    </ScrollContent>
  );
}
