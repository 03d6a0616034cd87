import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';

import { createStylesHook } from '@/theme/createStylesHook';

interface ScreenFrameProps {
  edges: Edge[];
  children: ReactNode;
}

/** The page background, with its content kept clear of the keyboard and the given `edges`. */
export function ScreenFrame({ edges, children }: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  // Android draws edge to edge and does not resize the window, so it needs padding as iOS does.
  return (
    <SafeAreaView edges={edges} style={styles.page}>
      <KeyboardAvoidingView behavior='padding' style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((palette) => ({
  page: { flex: 1, backgroundColor: palette.background },
  content: { flex: 1 },
}));
