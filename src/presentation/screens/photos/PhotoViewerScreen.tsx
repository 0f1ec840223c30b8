import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { PhotoPager } from '../../components/photos/PhotoPager';
import { ZoomablePhoto } from '../../components/photos/ZoomablePhoto';
import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { useRouteParams } from '../../navigation/types';

export function PhotoViewerScreen() {
  const { uris, initialIndex } = useRouteParams<'PhotoViewer'>();
  const { goBack } = useNavigation();
  const { fill, text } = useColors().overlay;
  const insets = useSafeAreaInsets();
  const height = useWindowDimensions().height - insets.top - insets.bottom;
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <View style={[styles.screen, { backgroundColor: fill, paddingTop: insets.top }]}>
      <StatusBar barStyle="light-content" />
      <PhotoPager
        uris={uris}
        height={height}
        initialIndex={initialIndex}
        isScrollEnabled={!isZoomed}
        renderPage={(uri, index) => (
          <ZoomablePhoto
            uri={uri}
            label={`Photo ${index + 1} of ${uris.length}`}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
          />
        )}
      />
      <View style={[styles.close, { backgroundColor: fill, top: insets.top + SPACING.xs }]}>
        <IconButton icon="close" label="Close photo" color={text} onPress={goBack} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  close: { position: 'absolute', left: SPACING.sm, borderRadius: RADIUS.full },
});
