import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { SPACING } from '../../constants/layout';
import { PhotoLabel } from './PhotoLabel';

interface PhotoPagerProps {
  uris: string[];
  renderPage(uri: string, index: number): ReactNode;
  height: number;
  initialIndex?: number;
  isScrollEnabled?: boolean;
}

/** Full-width pages with a position indicator. */
export function PhotoPager({
  uris,
  renderPage,
  height,
  initialIndex = 0,
  ...props
}: PhotoPagerProps) {
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const scrollView = useRef<ScrollView>(null);
  const trackPage: ScrollViewProps['onScroll'] = event =>
    setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width));
  return (
    <View>
      <ScrollView
        ref={scrollView}
        horizontal
        pagingEnabled
        scrollEnabled={props.isScrollEnabled}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={trackPage}
        onContentSizeChange={() =>
          scrollView.current?.scrollTo({ x: pageIndex * width, animated: false })
        }
      >
        {uris.map((uri, index) => (
          <View key={uri} style={[styles.page, { width, height }]}>
            {renderPage(uri, index)}
          </View>
        ))}
      </ScrollView>
      {uris.length > 1 && (
        <PhotoLabel text={`${pageIndex + 1} / ${uris.length}`} style={styles.indicator} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  indicator: { right: SPACING.md, bottom: SPACING.md },
});
