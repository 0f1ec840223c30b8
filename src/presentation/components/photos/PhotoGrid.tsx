import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { splitIntoChunks } from '../../../domain/arrays';
import { RADIUS } from '../../constants/layout';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';
import { Photo } from './Photo';

const ASPECT_RATIOS_BY_COLUMN_COUNT: Record<number, number> = { 1: 3 / 2, 2: 5 / 4, 3: 1 };

/** Thumbnails that open the full-screen viewer. */
export function PhotoGrid({ uris }: { uris: string[] }) {
  const { navigate } = useNavigation();
  if (uris.length === 0) {
    return null;
  }
  const columnCount = uris.length === 4 ? 2 : Math.min(uris.length, 3);
  const aspectRatio = ASPECT_RATIOS_BY_COLUMN_COUNT[columnCount];
  const photos = uris.map((uri, index) => ({ uri, index }));
  return (
    <Column gap="xs" style={styles.grid}>
      {splitIntoChunks(photos, columnCount).map((rowPhotos, rowIndex) => (
        <Row key={rowIndex} gap="xs">
          {rowPhotos.map(({ uri, index }) => (
            <Touchable
              key={index}
              label={`Open photo ${index + 1} of ${uris.length}`}
              onPress={() => navigate('PhotoViewer', { uris, initialIndex: index })}
              style={styles.cell}
            >
              <Photo uri={uri} style={{ aspectRatio }} />
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { borderRadius: RADIUS.control, overflow: 'hidden' },
  cell: { flex: 1 },
});
