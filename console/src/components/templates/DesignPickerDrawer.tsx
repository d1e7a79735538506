import { Text } from '@mantine/core';
import type { Design } from '@surimono/contracts/designs';
import { Smartphone } from 'lucide-react';
import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { useOwnDesignsQuery } from '../../queries/templates';
import { CardGrid } from '../catalog/CardGrid';
import { CatalogCard } from '../catalog/CatalogCard';
import { DrawerLayout } from '../common/DrawerLayout';
import { EmptyState } from '../common/EmptyState';
import { Pager } from '../common/Pager';
import { QueryView } from '../common/QueryView';
import { SideDrawer } from '../common/SideDrawer';
import { TemplatePicture } from './TemplatePicture';

export function DesignPickerDrawer({
  onPick,
  onClose,
}: {
  onPick(design: Design): void;
  onClose(): void;
}) {
  const { t, formatDateTime } = useLocale();
  const [page, setPage] = useState(1);
  const query = useOwnDesignsQuery(page);
  return (
    <SideDrawer title={t('catalog.templates.chooseDesign')} size={780} onClose={onClose}>
      <DrawerLayout>
        <QueryView query={query} skeleton="cards">
          {({ items, next }) =>
            items.length === 0 ? (
              <EmptyState
                icon={Smartphone}
                title={t('catalog.templates.noDesigns')}
                message={t('catalog.templates.designHint')}
              />
            ) : (
              <>
                <Text size="sm" c="dimmed">
                  {t('catalog.templates.designHint')}
                </Text>
                <CardGrid>
                  {items.map(design => (
                    <CatalogCard
                      key={design.id}
                      picture={
                        <TemplatePicture
                          previewPath={design.thumbnailPath}
                          variantId={design.variantId}
                        />
                      }
                      title={design.title}
                      subtitle={formatDateTime(design.updatedAt)}
                      onOpen={() => onPick(design)}
                    />
                  ))}
                </CardGrid>
                <Pager page={page} nextPage={next} onChange={setPage} />
              </>
            )
          }
        </QueryView>
      </DrawerLayout>
    </SideDrawer>
  );
}
