import type { Tower } from '../../../../domain/property';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useTowers } from '../../../hooks/useAccount';
import { useSaveSetting } from '../../../hooks/useRequest';
import { useServices } from '../../../providers/contexts';
import { useSheet } from '../../../providers/SheetProvider';
import { buildMoveActions } from './buildMoveActions';
import { TowerForm } from './TowerForm';

export function TowerSection() {
  const { property } = useServices();
  const { openSheet, showActions, confirmAction } = useSheet();
  const saveSetting = useSaveSetting();
  const towers = useTowers();

  function confirmDeletion(tower: Tower): void {
    confirmAction({
      title: `Delete ${tower.name}?`,
      message: 'Nobody will be able to choose it. A tower with residents or areas stays.',
      confirmLabel: 'Delete tower',
      isDestructive: true,
      onConfirm: () => property.deleteTower(tower.id),
    });
  }

  function showTowerActions(tower: Tower, index: number): void {
    showActions(tower.name, [
      {
        label: 'Rename',
        icon: 'edit',
        onPress: () => openSheet('Rename tower', <TowerForm tower={tower} towers={towers} />),
      },
      ...buildMoveActions(towers, index, ids => saveSetting(() => property.saveTowerOrder(ids))),
      {
        label: 'Delete',
        icon: 'delete-outline',
        isDestructive: true,
        onPress: () => confirmDeletion(tower),
      },
    ]);
  }

  return (
    <Section title="Towers">
      {towers.map((tower, index) => (
        <ListRow
          key={tower.id}
          icon="apartment"
          title={tower.name}
          trailing={<Icon name="more-horiz" />}
          onPress={() => showTowerActions(tower, index)}
        />
      ))}
      <ListRow
        icon="add"
        tone="neutral"
        title="Add a tower"
        trailing={null}
        onPress={() => openSheet('New tower', <TowerForm towers={towers} />)}
      />
    </Section>
  );
}
