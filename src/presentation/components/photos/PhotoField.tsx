import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { PhotoSource } from '../../../domain/interfaces/Device';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { usePickPhotos } from '../../hooks/usePickPhotos';
import { useColors } from '../../hooks/useTheme';
import { useServices } from '../../providers/contexts';
import { Field, type FieldErrorProps } from '../forms/Field';
import { Icon, type IconName } from '../Icon';
import { Notice } from '../Notice';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Photo } from './Photo';
import { PhotoLabel } from './PhotoLabel';

const TILE_SIZE = 96;

const SOURCES: { source: PhotoSource; label: string; icon: IconName }[] = [
  { source: 'camera', label: 'Camera', icon: 'photo-camera' },
  { source: 'library', label: 'Library', icon: 'photo-library' },
];

const DENIED_MESSAGES: Record<PhotoSource, string> = {
  camera: "Towerhall isn't allowed to use the camera. You can allow it in Settings.",
  library: "Towerhall isn't allowed to see your photos. You can allow it in Settings.",
};

interface PhotoFieldProps extends FieldErrorProps {
  uris: string[];
  maxCount: number;
  onChange(uris: string[]): void;
  /** The first photo is the cover, and tapping another moves it first. */
  hasCover?: boolean;
}

export function PhotoField({ uris, maxCount, onChange, hasCover, ...field }: PhotoFieldProps) {
  const colors = useColors();
  const { photos, device } = useServices();
  const picker = usePickPhotos(pickedUris => onChange([...uris, ...pickedUris]));
  const canChooseCover = hasCover && uris.length > 1;
  const withoutUri = (uri: string) => uris.filter(other => other !== uri);

  function removePhoto(uri: string): void {
    onChange(withoutUri(uri));
    photos.discardPhotos([uri]);
  }

  return (
    <Field
      {...field}
      isKeptInView={picker.deniedSource !== null}
      label="Photos"
      annotation={`${uris.length} of ${maxCount}`}
      hint={canChooseCover ? 'Tap a photo to make it the cover.' : undefined}
    >
      <Row gap="sm" isWrapping>
        {uris.map((uri, index) => (
          <View key={uri}>
            {canChooseCover ? (
              <Touchable
                role="radio"
                label={`Use photo ${index + 1} as the cover`}
                aria-checked={index === 0}
                disabled={picker.isPicking}
                onPress={() => onChange([uri, ...withoutUri(uri)])}
              >
                <Photo uri={uri} style={styles.tile} />
                {index === 0 && <PhotoLabel text="Cover" style={styles.cover} />}
              </Touchable>
            ) : (
              <Photo uri={uri} style={styles.tile} />
            )}
            <Touchable
              label={`Remove photo ${index + 1}`}
              disabled={picker.isPicking}
              onPress={() => removePhoto(uri)}
              style={styles.removeTarget}
            >
              <View style={[styles.removeDisc, { backgroundColor: colors.overlay.fill }]}>
                <Icon name="close" size={16} color={colors.overlay.text} />
              </View>
            </Touchable>
          </View>
        ))}
        {uris.length < maxCount &&
          SOURCES.map(({ source, label, icon }) => (
            <Touchable
              key={source}
              label={`Add photo from ${source}`}
              disabled={picker.isPicking}
              onPress={() => picker.pickPhotos(source, maxCount - uris.length)}
              style={[styles.tile, styles.addTile, { borderColor: colors.fieldBorder }]}
            >
              {picker.isPicking ? (
                <ActivityIndicator color={colors.primary} />
              ) : (
                <Icon name={icon} color={colors.primary} />
              )}
              <Text
                variant="caption"
                color={colors.primary}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {label}
              </Text>
            </Touchable>
          ))}
      </Row>
      {picker.deniedSource && (
        <Notice
          tone="warning"
          message={DENIED_MESSAGES[picker.deniedSource]}
          action={{ label: 'Open Settings', onPress: device.openSettings }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: RADIUS.control },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  cover: { left: SPACING.xs, bottom: SPACING.xs },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeDisc: { padding: SPACING.xs, borderRadius: RADIUS.full, opacity: 0.8 },
});
