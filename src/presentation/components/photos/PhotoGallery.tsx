import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Touchable } from '../Touchable';
import { Photo } from './Photo';
import { PhotoPager } from './PhotoPager';

const ASPECT_RATIO = 4 / 3;
/** Leaves the title in view on a short or wide screen. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.36;

/** Edge-to-edge photos at the top of a detail screen. Each opens the full-screen viewer. */
export function PhotoGallery({ uris }: { uris: string[] }) {
  const { navigate } = useNavigation();
  const { width, height } = useWindowDimensions();
  return (
    <PhotoPager
      uris={uris}
      height={Math.min(width / ASPECT_RATIO, height * MAX_WINDOW_HEIGHT_FRACTION)}
      renderPage={(uri, index) => (
        <Touchable
          label={`Open photo ${index + 1} of ${uris.length}`}
          onPress={() => navigate('PhotoViewer', { uris, initialIndex: index })}
          style={styles.page}
        >
          <Photo uri={uri} size="full" style={styles.page} />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
