import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Photo } from '@/domain/saved/savedReference';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS } from '@/theme/metrics';

import { StoredImage } from './StoredImage';
import { Icon } from '../ui/Icon';

/** A small square of `photo`, or a pin without one. Decorative. */
export function Thumbnail({ photo }: { photo: Photo | undefined }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      {photo ? (
        <StoredImage path={photo.thumbnailPath} />
      ) : (
        <Icon name='location-outline' size={24} color='primary' />
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    backgroundColor: palette.inset,
  },
}));
