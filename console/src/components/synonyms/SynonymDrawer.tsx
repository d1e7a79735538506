import { type SynonymGroup, synonymGroupSchema } from '@surimono/contracts/staff/synonyms';
import { useLocale } from '../../hooks/useLocale';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSaveSynonymGroup } from '../../queries/synonyms';
import { FormDrawer } from '../common/FormDrawer';
import { TermsInput } from '../common/TermsInput';

export function SynonymDrawer({ group, onClose }: { group: SynonymGroup; onClose(): void }) {
  const { t } = useLocale();
  const form = useSchemaForm(synonymGroupSchema, group);
  const saveGroup = useSaveSynonymGroup();
  return (
    <FormDrawer
      title={t(group.terms.length === 0 ? 'catalog.synonyms.add' : 'catalog.synonyms.edit')}
      form={form}
      mutation={saveGroup}
      onClose={onClose}
    >
      <TermsInput
        label={t('catalog.synonyms.terms')}
        description={t('catalog.synonyms.termsHint')}
        data-autofocus
        {...form.getInputProps('terms')}
      />
      <TermsInput
        label={t('catalog.synonyms.narrowerTerms')}
        description={t('catalog.synonyms.narrowerTermsHint')}
        {...form.getInputProps('narrowerTerms')}
      />
    </FormDrawer>
  );
}
