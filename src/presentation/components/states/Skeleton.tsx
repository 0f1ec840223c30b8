import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type DimensionValue } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useColors } from '../../hooks/useTheme';
import { Card } from '../Card';
import { Column, Row } from '../Stack';

const PULSE_DURATION_MS = 800;
const TITLE_WIDTHS: DimensionValue[] = ['80%', '62%', '90%', '70%', '84%'];

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({ width, height = 12, radius = RADIUS.full }: SkeletonBlockProps) {
  const backgroundColor = useColors().divider;
  return <View style={{ width, height, borderRadius: radius, backgroundColor }} />;
}

/** Pulses its blocks together, and tells a screen reader that content is loading. */
export function Skeleton({ children }: { children: ReactNode }) {
  const [opacity] = useState(() => new Animated.Value(1));
  const isReduced = useReducedMotion();
  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.55), fadeTo(1)]));
    if (!isReduced) {
      pulse.start();
    }
    return pulse.stop;
  }, [opacity, isReduced]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

export function CardSkeletons({ count = TITLE_WIDTHS.length }: { count?: number }) {
  return (
    <Skeleton>
      {TITLE_WIDTHS.slice(0, count).map((width, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={40} height={40} radius={RADIUS.control} />
            <Column isFlexible gap="sm">
              <SkeletonBlock width={width} height={14} />
              <SkeletonBlock width="40%" height={10} />
            </Column>
            <SkeletonBlock width={64} height={22} />
          </Row>
          <SkeletonBlock height={6} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: SPACING.md } });
