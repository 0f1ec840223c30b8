import { EmptyState } from '../../components/states/EmptyState';
import { FullScreen } from '../../components/states/FullScreen';

/** Shown by a release that was built without the environment variables in `settingNames`. */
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
