import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { spacing } from '@/theme';
import { PanelScrollView } from '../controls/PanelScrollView';
import { AlignControls } from './AlignControls';
import { ArrangeControls } from './ArrangeControls';
import { FrameFields } from './FrameFields';
import { NudgeControls } from './NudgeControls';

const TABS = ['align', 'order', 'nudge', 'size'] as const;
const TAB_CONTENTS = {
  align: AlignControls,
  order: ArrangeControls,
  nudge: NudgeControls,
  size: FrameFields,
};

/** Moves, stacks, sizes and rotates the selection without a gesture on the canvas. */
export function PositionPanel() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('align');
  const Content = TAB_CONTENTS[tab];
  const options = TABS.map(value => ({ value, label: t(`editor.position.tabs.${value}`) }));
  return (
    <PanelScrollView>
      <SegmentedControl options={options} value={tab} onChange={value => setTab(value)} />
      <View style={styles.content}>
        <Content />
      </View>
    </PanelScrollView>
  );
}

const styles = StyleSheet.create({
  // Two rows of tiles, so that the canvas does not move between the shorter tabs.
  content: { minHeight: 128, gap: spacing.sm },
});
