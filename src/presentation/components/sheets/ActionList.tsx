import { View } from 'react-native';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';

export interface SheetAction {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  /** Runs as the sheet closes. It may open another. */
  onPress(): void;
}

export function ActionList({ actions, onClose }: { actions: SheetAction[]; onClose(): void }) {
  return (
    <View>
      {actions.map(action => (
        <ListRow
          key={action.label}
          title={action.label}
          subtitle={action.description}
          icon={action.icon}
          tone={action.isDestructive ? 'error' : 'info'}
          trailing={null}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
    </View>
  );
}
