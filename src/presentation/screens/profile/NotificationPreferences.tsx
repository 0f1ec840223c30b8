import { CATEGORIES, CATEGORY_LABELS } from '../../../domain/category';
import {
  notificationPrefsSchema,
  PREFERENCE_TYPES,
  type PreferenceOverrides,
  type PreferenceType,
} from '../../../domain/notification';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { CardSkeletons } from '../../components/states/Skeleton';
import { CATEGORY_APPEARANCE } from '../../constants/categories';
import { useIsOffline } from '../../hooks/useConnection';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useSaveSetting } from '../../hooks/useRequest';
import { useColors } from '../../hooks/useTheme';
import { useMemberServices } from '../../providers/contexts';

const TYPE_ROWS: Record<PreferenceType, { title: string; icon: IconName }> = {
  announcement: { title: 'Announcements', icon: 'campaign' },
  mention: { title: 'Mentions', icon: 'alternate-email' },
  reply: { title: 'Replies', icon: 'reply' },
  message: { title: 'Messages', icon: 'chat-bubble-outline' },
  maintenance: { title: 'Maintenance updates', icon: 'handyman' },
};

export function NotificationPreferences() {
  const colors = useColors();
  const { notifications } = useMemberServices();
  const isOffline = useIsOffline();
  const { row, status, refresh } = useLiveDocument(notifications.watchPreferences());
  const saveSetting = useSaveSetting();
  const { types, categories } = row ?? notificationPrefsSchema.getDefault();
  const saveChanges = (changes: PreferenceOverrides) =>
    saveSetting(() => notifications.updatePreferences(changes));

  if (status === 'error' || (status === 'loading' && isOffline)) {
    return (
      <Notice
        tone="neutral"
        icon="notifications-none"
        message="Your notification settings didn't load."
        action={{ label: 'Try again', onPress: refresh }}
      />
    );
  }
  if (status === 'loading') {
    return <CardSkeletons count={2} />;
  }
  return (
    <>
      <Section title="Notify me about">
        <ListRow
          title="Urgent alerts"
          subtitle="Always on"
          icon="warning"
          tone="error"
          trailing={<Icon name="lock" size={20} color={colors.secondaryText} />}
        />
        {PREFERENCE_TYPES.map(type => (
          <SwitchRow
            key={type}
            {...TYPE_ROWS[type]}
            value={types[type]}
            onChange={isEnabled => saveChanges({ types: { [type]: isEnabled } })}
          />
        ))}
      </Section>
      <Section title="New posts in">
        {CATEGORIES.map(category => (
          <SwitchRow
            key={category}
            {...CATEGORY_APPEARANCE[category]}
            title={CATEGORY_LABELS[category]}
            value={categories[category]}
            onChange={isEnabled => saveChanges({ categories: { [category]: isEnabled } })}
          />
        ))}
      </Section>
    </>
  );
}
