import { EmptyState } from '../../components/states/EmptyState';
import { FullScreen } from '../../components/states/FullScreen';

/** For whoever built a release without its settings. */
export function MissingSettingsScreen({ settingNames }: { settingNames: string[] }) {
  return (
    <FullScreen>
      <EmptyState
        icon="settings"
        tone="error"
        title="This build is not configured"
        message={`Set these in .env and build again:\n${settingNames.join('\n')}`}
      />
    </FullScreen>
  );
}
