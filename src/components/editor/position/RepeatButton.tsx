import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { useEditor } from '@/contexts/EditorContext';
import { radii } from '@/theme';

const REPEAT_INTERVAL_MS = 60;

interface RepeatButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

/** A button that repeats while it is held. The repeats are one undo step. */
export function RepeatButton({ icon, label, onPress }: RepeatButtonProps) {
  const editor = useEditor();
  const [isPressed, setIsPressed] = useState(false);
  const repeatPress = useEffectEvent(onPress);

  useEffect(() => {
    if (isPressed) {
      editor.beginTransaction();
      repeatPress();
      const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        editor.commitTransaction();
      };
    }
  }, [editor, isPressed]);

  return (
    <IconButton
      icon={icon}
      label={label}
      variant="tonal"
      onPress={onPress}
      onLongPress={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, height: 60, borderRadius: radii.control },
});
