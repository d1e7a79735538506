import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { ListRow } from '@/components/common/ListRow';
import { MenuSheet } from '@/components/common/MenuSheet';

interface PreferenceRowProps<Value extends string> {
  icon: LucideIcon;
  label: string;
  value: Value;
  optionLabels: Record<Value, string>;
  onChange(value: Value): void;
}

export function PreferenceRow<Value extends string>({
  icon,
  label,
  value,
  optionLabels,
  onChange,
}: PreferenceRowProps<Value>) {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        tone="info"
        label={label}
        value={optionLabels[value]}
        onPress={() => setIsChoosing(true)}
      />
      <MenuSheet
        visible={isChoosing}
        title={label}
        items={(Object.keys(optionLabels) as Value[]).map(option => ({
          label: optionLabels[option],
          selected: option === value,
          onPress: () => onChange(option),
        }))}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
