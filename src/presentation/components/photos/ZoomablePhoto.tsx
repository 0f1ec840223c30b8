import { useMemo, useState } from 'react';
import { Animated, StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Photo } from './Photo';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function ZoomablePhoto({ uri, label, isZoomed, onZoomChange }: ZoomablePhotoProps) {
  const { width, height } = useWindowDimensions();
  const [animated] = useState(() => ({
    scale: new Animated.Value(1),
    offset: new Animated.ValueXY(),
  }));
  const [current] = useState({ scale: 1, x: 0, y: 0 });

  const gesture = useMemo(() => {
    function applyTransform(scale: number, deltaX = 0, deltaY = 0): void {
      current.scale = clampValue(scale, 1, MAX_SCALE);
      const overflow = (current.scale - 1) / 2;
      current.x = clampValue(current.x + deltaX, -width * overflow, width * overflow);
      current.y = clampValue(current.y + deltaY, -height * overflow, height * overflow);
      animated.scale.setValue(current.scale);
      animated.offset.setValue({ x: current.x, y: current.y });
    }
    const reportZoom = () => onZoomChange(current.scale > 1);
    return Gesture.Simultaneous(
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(event => applyTransform(current.scale * event.scaleChange))
        .onEnd(reportZoom),
      Gesture.Pan()
        .runOnJS(true)
        .enabled(isZoomed)
        .onChange(event => applyTransform(current.scale, event.changeX, event.changeY)),
      Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .onEnd(() => {
          applyTransform(current.scale > 1 ? 1 : DOUBLE_TAP_SCALE);
          reportZoom();
        }),
    );
  }, [animated, current, width, height, isZoomed, onZoomChange]);

  const transform = [...animated.offset.getTranslateTransform(), { scale: animated.scale }];
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View accessible role="img" aria-label={label} style={[styles.photo, { transform }]}>
        <Photo uri={uri} size="full" contentFit="contain" style={styles.photo} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1, backgroundColor: 'transparent' } });
