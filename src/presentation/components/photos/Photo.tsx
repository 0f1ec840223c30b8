import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ImageSize } from '../../../domain/interfaces/MediaStore';
import { useIsOffline } from '../../hooks/useConnection';
import { useColors } from '../../hooks/useTheme';
import { useServices } from '../../providers/contexts';
import { getRetryDelay } from '../../store/live/liveQuery';
import { Icon } from '../Icon';

interface PhotoProps {
  uri: string;
  size?: ImageSize;
  contentFit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

/** Loads again after a failure: the ID token may have been missing or expired, or the network down. */
function RetryingImage({ uri, size = 'thumbnail', contentFit }: PhotoProps) {
  const { photos } = useServices();
  const colors = useColors();
  const isOffline = useIsOffline();
  const [source, setSource] = useState(() => photos.getImageSource(uri, size));
  const [failureCount, setFailureCount] = useState(0);

  useEffect(() => {
    if (source || isOffline || failureCount === 0) {
      return undefined;
    }
    const reload = () => setSource(photos.getImageSource(uri, size));
    const timer = setTimeout(reload, getRetryDelay(failureCount));
    return () => clearTimeout(timer);
  }, [photos, uri, size, source, failureCount, isOffline]);

  if (!source) {
    return <Icon name="image" color={colors.fieldBorder} />;
  }
  return (
    <Image
      source={source}
      contentFit={contentFit}
      cachePolicy="memory-disk"
      style={StyleSheet.absoluteFill}
      onError={() => {
        setSource(null);
        setFailureCount(failureCount + 1);
      }}
    />
  );
}

/** Decorative: the control around it carries the label. */
export function Photo({ style, ...image }: PhotoProps) {
  const backgroundColor = useColors().tones.neutral.fill;
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor }, style]}>
      <RetryingImage key={`${image.uri} ${image.size}`} {...image} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
