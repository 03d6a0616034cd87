import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { StoredImage } from '@/components/saved/StoredImage';
import type { Photo } from '@/domain/saved/savedReference';
import type { ImageSize } from '@/domain/stamp/bandLayout';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomablePhotoProps {
  photo: Photo;
  size: ImageSize;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

/** Keeps a view of `length`, enlarged by `scale`, from being dragged past its edges. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const limit = (length * (scale - 1)) / 2;
  return clamp(offset, -limit, limit);
}

/**
 * iOS decodes an image at the size of its layout, so this one is laid out larger and scaled back.
 * Android downsamples a large file unless `resizeMethod` is `none`.
 */
function FullResolutionImage({ path }: { path: string }): ReactElement {
  return (
    <View style={styles.tripleSize}>
      <StoredImage path={path} resizeMode='contain' resizeMethod='none' />
    </View>
  );
}

/** A photo that zooms on a pinch or a double tap, and then pans. */
export function ZoomablePhoto({
  photo,
  size: { width, height },
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps): ReactElement {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) scale.set(withTiming(1));
  }, [isZoomed, scale]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      scheduleOnRN(onZoomChange, !isZoomed);
      if (isZoomed) return;
      offsetX.set((width / 2 - x) * (DOUBLE_TAP_SCALE - 1));
      offsetY.set((height / 2 - y) * (DOUBLE_TAP_SCALE - 1));
      scale.set(withTiming(DOUBLE_TAP_SCALE));
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <View
        accessible
        role='img'
        aria-label={photo.stampedText}
        style={[styles.frame, { width, height }]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
          <StoredImage path={photo.filePath} resizeMode='contain' />
          {isZoomed && <FullResolutionImage path={photo.filePath} />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  tripleSize: {
    position: 'absolute',
    top: '-100%',
    left: '-100%',
    width: '300%',
    height: '300%',
    transform: [{ scale: 1 / 3 }],
  },
});
