import type { Area } from '../../../../domain/property';
import { joinDetails } from '../../../../domain/text';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { ListPlaceholder } from '../../../components/states/ListPlaceholder';
import { CardSkeletons } from '../../../components/states/Skeleton';
import { useTowerName } from '../../../hooks/useAccount';
import { useLiveList } from '../../../hooks/useLiveList';
import { useSaveSetting } from '../../../hooks/useRequest';
import { useServices } from '../../../providers/contexts';
import { useSheet } from '../../../providers/SheetProvider';
import { AreaForm } from './AreaForm';
import { buildMoveActions } from './buildMoveActions';

export function AreaSection() {
  const { property } = useServices();
  const { openSheet, showActions } = useSheet();
  const saveSetting = useSaveSetting();
  const getTowerName = useTowerName();
  const list = useLiveList(property.watchAreas());
  const areas = list.rows;

  function showAreaActions(area: Area, index: number): void {
    showActions(area.name, [
      {
        label: 'Edit',
        icon: 'edit',
        onPress: () => openSheet('Edit area', <AreaForm area={area} areas={areas} />),
      },
      ...buildMoveActions(areas, index, ids => saveSetting(() => property.saveAreaOrder(ids))),
      {
        label: area.active ? 'Deactivate' : 'Activate',
        description: area.active ? 'Hides it from new requests. Past ones stay.' : undefined,
        icon: area.active ? 'visibility-off' : 'visibility',
        onPress: () => saveSetting(() => property.saveArea({ ...area, active: !area.active })),
      },
    ]);
  }

  if (list.status !== 'ready') {
    return <ListPlaceholder list={list} skeleton={<CardSkeletons count={2} />} />;
  }
  return (
    <Section title="Areas">
      {areas.map((area, index) => (
        <ListRow
          key={area.id}
          icon={area.active ? 'place' : 'visibility-off'}
          tone={area.active ? 'info' : 'neutral'}
          title={area.name}
          subtitle={joinDetails(getTowerName(area.towerId) || 'Shared', !area.active && 'Inactive')}
          trailing={<Icon name="more-horiz" />}
          onPress={() => showAreaActions(area, index)}
        />
      ))}
      <ListRow
        icon="add"
        tone="neutral"
        title="Add an area"
        subtitle={areas.length === 0 ? 'Residents need one to report a repair.' : undefined}
        trailing={null}
        onPress={() => openSheet('New area', <AreaForm areas={areas} />)}
      />
    </Section>
  );
}
