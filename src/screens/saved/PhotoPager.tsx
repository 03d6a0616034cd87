import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, useWindowDimensions, View } from 'react-native';

import { Thumbnail } from '@/components/saved/Thumbnail';
import { Touchable } from '@/components/ui/Touchable';
import type { Photo } from '@/domain/saved/savedReference';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';

import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  onIndexChange(index: number): void;
}

/** One photo per page, above a strip of thumbnails that also select the page. */
export function PhotoPager({ photos, index, onIndexChange }: PhotoPagerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<Photo>>(null);
  const [initialIndex] = useState(index);
  const [height, setHeight] = useState(0);
  const [zoomedId, setZoomedId] = useState<string | null>(null);

  function showPage(pageIndex: number): void {
    setZoomedId(null);
    onIndexChange(pageIndex);
    listRef.current?.scrollToIndex({ index: pageIndex, animated: false });
  }

  return (
    <>
      <FlatList
        ref={listRef}
        data={photos}
        renderItem={({ item }) => (
          <ZoomablePhoto
            photo={item}
            size={{ width, height }}
            isZoomed={item.id === zoomedId}
            onZoomChange={(isZoomed) => setZoomedId(isZoomed ? item.id : null)}
          />
        )}
        getItemLayout={(_data, itemIndex) => ({
          length: width,
          offset: width * itemIndex,
          index: itemIndex,
        })}
        horizontal
        pagingEnabled
        scrollEnabled={zoomedId === null}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        // A decoded photo takes megabytes, so only the adjacent pages are mounted.
        initialNumToRender={1}
        windowSize={3}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) =>
          onIndexChange(Math.round(nativeEvent.contentOffset.x / width))
        }
        style={styles.pager}
      />
      {photos.length > 1 && (
        <View>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.strip}
          >
            {photos.map((photo, photoIndex) => (
              <Touchable
                key={photo.id}
                aria-label={t('gallery.position', { number: photoIndex + 1, total: photos.length })}
                aria-selected={photoIndex === index}
                onPress={() => showPage(photoIndex)}
                style={[styles.thumbnail, photoIndex === index && styles.selected]}
              >
                <Thumbnail photo={photo} />
              </Touchable>
            ))}
          </ScrollView>
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  pager: { flex: 1 },
  strip: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
  },
  thumbnail: {
    padding: SPACING.xxs,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: palette.background,
  },
  selected: { borderColor: palette.primary },
}));
