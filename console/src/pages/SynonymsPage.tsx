import { Button } from '@mantine/core';
import type { SynonymGroup } from '@surimono/contracts/staff/synonyms';
import { Plus } from 'lucide-react';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { ConfirmationDialog } from '../components/common/ConfirmationDialog';
import { Page } from '../components/common/Page';
import { PagedView } from '../components/common/PagedView';
import { SearchField } from '../components/common/SearchField';
import { SynonymDrawer } from '../components/synonyms/SynonymDrawer';
import { SynonymTable } from '../components/synonyms/SynonymTable';
import { useListParameters } from '../hooks/useListParameters';
import { useLocale } from '../hooks/useLocale';
import { useToasts } from '../hooks/useToasts';
import { useDeleteSynonymGroup, useSynonymsQuery } from '../queries/synonyms';

export function SynonymsPage() {
  const { t } = useLocale();
  const { showError } = useToasts();
  const { q, page, updateParameters } = useListParameters();
  const query = useSynonymsQuery({ q, page });
  const deleteGroup = useDeleteSynonymGroup();
  const [editedGroup, setEditedGroup] = useState<SynonymGroup>();
  const [groupToDelete, setGroupToDelete] = useState<SynonymGroup>();
  const closeConfirmation = () => setGroupToDelete(undefined);
  return (
    <Page
      title={t('common.navigation.synonyms')}
      description={t('catalog.synonyms.description')}
      actions={
        <Button
          leftSection={<Plus size={16} />}
          onClick={() => setEditedGroup({ key: createUuid(), terms: [], narrowerTerms: [] })}
        >
          {t('catalog.synonyms.add')}
        </Button>
      }
    >
      <SearchField
        label={t('catalog.synonyms.search')}
        value={q}
        onSearch={text => updateParameters({ q: text })}
      />
      <PagedView query={query}>
        {groups => (
          <SynonymTable groups={groups} onEdit={setEditedGroup} onDelete={setGroupToDelete} />
        )}
      </PagedView>
      {editedGroup && (
        <SynonymDrawer group={editedGroup} onClose={() => setEditedGroup(undefined)} />
      )}
      {groupToDelete && (
        <ConfirmationDialog
          title={t('catalog.synonyms.deleteTitle')}
          message={t('catalog.synonyms.deleteMessage', { terms: groupToDelete.terms.join(', ') })}
          confirmLabel={t('common.delete')}
          isDestructive
          isPending={deleteGroup.isPending}
          onConfirm={() =>
            deleteGroup.mutate(groupToDelete.key, {
              onError: showError,
              onSettled: closeConfirmation,
            })
          }
          onClose={closeConfirmation}
        />
      )}
    </Page>
  );
}
