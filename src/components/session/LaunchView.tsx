import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Logo } from '@/components/common/Logo';
import { createThemedStyles } from '@/theme';

/** Continues the native launch screen while local data loads. */
export function LaunchView({ children }: PropsWithChildren) {
  return (
    <View aria-busy={!children} style={useStyles().screen}>
      {children ?? <Logo size={96} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceBase,
  },
}));
