import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardList } from '@/components/cart/CardList';
import { GoodsListSkeleton } from '@/components/cart/GoodsListSkeleton';
import { EmptyView } from '@/components/common/EmptyView';
import { PagedListFooter } from '@/components/common/PagedListFooter';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { OrderCard } from '@/components/orders/OrderCard';
import { StaleOrderNotice } from '@/components/orders/StaleOrderNotice';
import type { ScreenProps } from '@/navigation/routes';
import { useOrdersQuery } from '@/queries/orders';
import { spacing } from '@/theme';

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>) {
  const { t } = useTranslation();
  const query = useOrdersQuery();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshOrders() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <Screen title={t('commerce.orders.title')}>
      <CardList
        data={query.data}
        renderItem={({ item }) => (
          <OrderCard
            order={item}
            onPress={() => navigation.navigate('OrderDetail', { orderId: item.id })}
          />
        )}
        ListEmptyComponent={
          <QueryView query={query} skeleton={<GoodsListSkeleton />}>
            {() => (
              <EmptyView
                icon={Package}
                title={t('commerce.orders.emptyTitle')}
                message={t('commerce.orders.emptyMessage')}
                action={{
                  label: t('commerce.makeGoods'),
                  onPress: () => navigation.navigate('FormatPicker'),
                }}
              />
            )}
          </QueryView>
        }
        ListFooterComponent={<PagedListFooter query={query} />}
        refreshing={isRefreshing && !query.isPaused}
        onRefresh={refreshOrders}
        onEndReached={query.loadNextPage}
      />
      <StaleOrderNotice query={query} style={styles.notice} />
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { margin: spacing.lg } });
