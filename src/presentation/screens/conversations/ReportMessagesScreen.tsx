import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { toggleItem } from '../../../domain/arrays';
import { REPORT_LIMITS } from '../../../domain/report';
import { formatCount } from '../../../domain/text';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/forms/Field';
import { Header } from '../../components/frame/Header';
import { Screen } from '../../components/frame/Screen';
import { Notice } from '../../components/Notice';
import { GUTTER, SPACING } from '../../constants/layout';
import { useLiveList } from '../../hooks/useLiveList';
import { useRouteParams } from '../../navigation/types';
import { useMemberServices } from '../../providers/contexts';
import { useOpenReportForm } from '../moderation/useOpenReportForm';
import { MessageList } from './MessageList';
import { SelectableMessage } from './SelectableMessage';

const { maxMessageCount } = REPORT_LIMITS;

export function ReportMessagesScreen() {
  const { conversationId } = useRouteParams<'ReportMessages'>();
  const { goBack } = useNavigation();
  const openReportForm = useOpenReportForm();
  const list = useLiveList(useMemberServices().conversations.watchMessages(conversationId));
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const toggleMessage = useCallback((id: string) => setSelectedIds(ids => toggleItem(ids, id)), []);
  const selectedCount = selectedIds.length;
  const isOverLimit = selectedCount > maxMessageCount;

  function continueReport(): void {
    const target = { targetId: conversationId, messageIds: selectedIds };
    openReportForm({ ...target, targetType: 'conversation' }, goBack);
  }

  const footer = (
    <>
      {isOverLimit && <FieldError message={`Choose up to ${maxMessageCount} messages.`} />}
      <Button
        label={
          selectedCount > 0 ? `Continue with ${formatCount(selectedCount, 'message')}` : 'Continue'
        }
        isDisabled={selectedCount === 0 || isOverLimit}
        onPress={continueReport}
      />
    </>
  );

  return (
    <Screen header={<Header title="Report conversation" leading="close" />} footer={footer}>
      <View style={styles.notice}>
        <Notice
          icon="lock-outline"
          message="Tap the messages to report. The office sees only those."
        />
      </View>
      <MessageList
        list={list}
        empty={{
          icon: 'chat-bubble-outline',
          title: 'No messages to report',
          message: 'To report the listing or item itself, open it from the conversation.',
        }}
        renderMessage={message => (
          <SelectableMessage
            message={message}
            isSelected={selectedIds.includes(message.id)}
            onToggle={toggleMessage}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
});
