import { TERMS_VERSION } from '../../../domain/terms';
import { Card } from '../../components/Card';
import { Header } from '../../components/frame/Header';
import { Screen } from '../../components/frame/Screen';
import { ScrollContent } from '../../components/frame/ScrollContent';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { COMMUNITY_RULES, PRIVACY_NOTICE, type TermsText } from './termsText';

function TermsScreen({ title, summary, sections }: TermsText) {
  return (
    <Screen header={<Header title={title} />}>
      <ScrollContent>
        <Text variant="subheading">{summary}</Text>
        {sections.map(section => (
          <Card key={section.title}>
            <Row gap="md">
              <IconTile icon={section.icon} />
              <Column isFlexible>
                <Text role="heading" variant="bodyStrong">
                  {section.title}
                </Text>
              </Column>
            </Row>
            {section.paragraphs.map(paragraph => (
              <Text key={paragraph} isSecondary>
                {paragraph}
              </Text>
            ))}
          </Card>
        ))}
        <Text variant="caption" isSecondary isCentered>
          Version {TERMS_VERSION}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

export function CommunityRulesScreen() {
  return <TermsScreen {...COMMUNITY_RULES} />;
}

export function PrivacyNoticeScreen() {
  return <TermsScreen {...PRIVACY_NOTICE} />;
}
