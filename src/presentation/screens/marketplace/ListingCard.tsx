import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Listing } from '../../../domain/listing';
import { joinDetails } from '../../../domain/text';
import { formatAge } from '../../../domain/time';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Photo } from '../../components/photos/Photo';
import { Column, Row } from '../../components/Stack';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useResident } from '../../hooks/useResident';
import { useColors } from '../../hooks/useTheme';
import { useTimeContext } from '../../hooks/useTimeContext';
import { getHiddenBadge } from './item/getHiddenBadge';
import { formatListingTerms, getListingStatusBadge } from './listingDisplay';

interface ListingCardProps {
  listing: Listing;
  hasStatusBadge: boolean;
}

export const ListingCard = memo(function ListingCardView(props: ListingCardProps) {
  const { listing, hasStatusBadge } = props;
  const { navigate } = useNavigation();
  const colors = useColors();
  const { towerName } = useResident(listing.sellerId);
  const byline = joinDetails(towerName, formatAge(listing.createdAt, useTimeContext()));
  const coverStyle = useIsLargeText() ? styles.wideCover : styles.cover;
  const terms = formatListingTerms(listing);
  const badge = hasStatusBadge && (getHiddenBadge(listing) ?? getListingStatusBadge(listing));
  return (
    <Card
      isFlush
      label={joinDetails(listing.title, terms, badge && badge.label, byline)}
      onPress={() => navigate('ListingDetail', { listingId: listing.id })}
      style={styles.card}
    >
      <Photo uri={listing.photoUrls[0] ?? ''} size="thumbnail" style={coverStyle} />
      <Column style={styles.content}>
        <Row gap="xs" justify="space-between" isWrapping>
          <Text variant="subheading" color={colors.primary}>
            {terms}
          </Text>
          {badge && <Badge {...badge} />}
        </Row>
        <Text numberOfLines={2} style={styles.title}>
          {listing.title}
        </Text>
        <Text variant="caption" isSecondary>
          {byline}
        </Text>
      </Column>
    </Card>
  );
});

function ListingCardSkeleton() {
  const coverStyle = useIsLargeText() ? styles.wideCover : styles.cover;
  return (
    <Card isFlush style={styles.skeletonCard}>
      <View style={[coverStyle, { backgroundColor: useColors().divider }]} />
      <Column gap="sm" style={styles.content}>
        <SkeletonBlock width="35%" height={16} />
        <SkeletonBlock width="85%" />
        <SkeletonBlock width="60%" height={10} />
      </Column>
    </Card>
  );
}

export function ListingGridSkeleton({ columnCount }: { columnCount: number }) {
  return (
    <Skeleton>
      {[0, 1, 2].map(rowIndex => (
        <Row key={rowIndex} gap="md">
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <ListingCardSkeleton key={columnIndex} />
          ))}
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  skeletonCard: { flex: 1 },
  cover: { aspectRatio: 8 / 7 },
  wideCover: { aspectRatio: 2 },
  content: { flexGrow: 1, padding: SPACING.md },
  title: { flexGrow: 1, marginVertical: 2 },
});
