import Copy from 'lucide-react-native/icons/copy';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Shirt from 'lucide-react-native/icons/shirt';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '@/components/common/ConfirmationSheet';
import { MenuSheet } from '@/components/common/MenuSheet';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useDesignCreation } from '@/hooks/useDesignCreation';
import { useShowError } from '@/hooks/useShowError';
import { useAppNavigation } from '@/navigation/routes';
import type { Draft } from '@/sync/draft';
import { RenameSheet } from './RenameSheet';

/** The menu of a design card. The caller renders `sheets` once for the whole list. */
export function useDesignMenu() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { designs } = useWorkspace();
  const { duplicateDesign } = useDesignCreation();
  const showError = useShowError();
  const [draft, setDraft] = useState<Draft>();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete'>();
  const closeSheet = () => setOpenSheet(undefined);

  function openMenu(target: Draft) {
    setDraft(target);
    setOpenSheet('menu');
  }

  const sheets = draft && (
    <>
      <MenuSheet
        visible={openSheet === 'menu'}
        title={draft.title}
        onClose={closeSheet}
        items={[
          {
            label: t('browse.designs.rename'),
            icon: Pencil,
            onPress: () => setOpenSheet('rename'),
          },
          {
            label: t('browse.designs.duplicate'),
            icon: Copy,
            onPress: () => duplicateDesign(draft.id).catch(showError),
          },
          {
            label: t('browse.designs.refit'),
            icon: Shirt,
            onPress: () => navigation.navigate('FormatPicker', { sourceDesignId: draft.id }),
          },
          {
            label: t('browse.designs.share'),
            icon: Share,
            onPress: () => navigation.navigate('Export', { designId: draft.id }),
          },
          {
            label: t(
              draft.favourite ? 'browse.template.removeFavourite' : 'browse.template.addFavourite',
            ),
            icon: draft.favourite ? HeartOff : Heart,
            onPress: () => designs.setFavourite(draft.id, !draft.favourite),
          },
          {
            label: t('common.delete'),
            icon: Trash,
            destructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <RenameSheet
        key={draft.id}
        draft={draft}
        visible={openSheet === 'rename'}
        onClose={closeSheet}
      />
      <ConfirmationSheet
        destructive
        visible={openSheet === 'delete'}
        title={t('browse.designs.deleteTitle')}
        message={t('browse.designs.deleteMessage', { title: draft.title })}
        confirmLabel={t('common.delete')}
        onClose={closeSheet}
        onConfirm={() => {
          designs.deleteDesign(draft.id);
          closeSheet();
        }}
      />
    </>
  );
  return { openMenu, sheets };
}
