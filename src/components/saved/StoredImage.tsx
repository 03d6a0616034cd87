import type { ReactElement } from 'react';
import { Image, type ImageProps, StyleSheet } from 'react-native';

import { useServices } from '@/services/ServicesContext';

interface StoredImageProps extends Omit<ImageProps, 'source' | 'style'> {
  /** Relative to the documents directory. */
  path: string;
}

/** An image file that fills its parent. */
export function StoredImage({ path, ...imageProps }: StoredImageProps): ReactElement {
  const { files } = useServices();
  const uri = files.getUri(`documents/${path}`);
  return <Image source={{ uri }} style={StyleSheet.absoluteFill} {...imageProps} />;
}
