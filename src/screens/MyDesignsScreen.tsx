import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyView } from '@/components/common/EmptyView';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { TabProps } from '@/navigation/routes';

export function MyDesignsScreen({ navigation }: TabProps<'MyDesigns'>) {
  const { t } = useTranslation();
  const { drafts } = useStore(useWorkspace().designs.store);
  return (
    <Screen scroll title={t('common.tabs.MyDesigns')}>
      {drafts.size === 0 && (
        <EmptyView
          icon={LayoutGrid}
          title={t('browse.designs.emptyTitle')}
          message={t('browse.designs.emptyMessage')}
        />
      )}
      {[...drafts.values()].map(draft => (
        <ListRow
          key={draft.id}
          label={draft.title}
          onPress={() => navigation.navigate('Editor', { designId: draft.id })}
        />
      ))}
    </Screen>
  );
}
