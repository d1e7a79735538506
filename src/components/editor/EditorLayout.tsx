import { useState } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EyedropperContext, useEditor, type ColorRequest } from '@/contexts/EditorContext';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { createThemedStyles } from '@/theme';
import { EditorCanvas } from './canvas/EditorCanvas';
import { EditorTopBar } from './EditorTopBar';
import { ToolArea } from './ToolArea';
import { useRouteRequests } from './useRouteRequests';

/** The top bar, the canvas and the toolbar or open panel, kept above the keyboard. */
export function EditorLayout() {
  const styles = useStyles();
  const editor = useEditor();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [colorRequest, setColorRequest] = useState<ColorRequest | null>(null);

  useRouteRequests();
  useHardwareBack(() => {
    setColorRequest(null);
    return colorRequest !== null || editor.dismissInnermost();
  });

  return (
    <EyedropperContext value={setColorRequest}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        <EditorTopBar />
        <EditorCanvas colorRequest={colorRequest} />
        <ToolArea isKeyboardVisible={isKeyboardVisible} />
      </KeyboardAvoidingView>
    </EyedropperContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.surfaceControl },
}));
