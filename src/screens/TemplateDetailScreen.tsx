import type { TemplateDetail } from '@surimono/contracts/templates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TemplateOverview } from '@/components/browse/TemplateOverview';
import { Button } from '@/components/common/Button';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useLocale } from '@/i18n/useLocale';
import type { ScreenProps } from '@/navigation/routes';
import { useTemplateQuery } from '@/queries/templates';
import { spacing } from '@/theme';

export function TemplateDetailScreen({ navigation, route }: ScreenProps<'TemplateDetail'>) {
  const { t } = useTranslation();
  const { selectText } = useLocale();
  const { designs } = useWorkspace();
  const query = useTemplateQuery(route.params.templateId);

  function openCopy({ formatId, variantId, title, titleJa, documentJson }: TemplateDetail) {
    const designId = designs.createDesign({
      formatId,
      variantId,
      title: selectText(title, titleJa),
      document: documentJson,
    });
    navigation.replace('Editor', { designId, toolId: 'quickEdit' });
  }

  return (
    <Screen
      title={t('browse.template.title')}
      footer={
        query.data && (
          <Button label={t('browse.template.use')} onPress={() => openCopy(query.data)} />
        )
      }
    >
      <QueryView
        query={query}
        skeleton={
          <View style={styles.skeleton}>
            <Skeleton height="52%" />
            <Skeleton width="60%" height={24} />
            <Skeleton width="40%" height={20} />
          </View>
        }
      >
        {template => <TemplateOverview template={template} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { flex: 1, gap: spacing.md, padding: spacing.lg } });
