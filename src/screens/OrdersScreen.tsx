import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { GoodsListSkeleton } from '@/components/cart/GoodsListSkeleton';
import { EmptyView } from '@/components/common/EmptyView';
import { PagedListFooter } from '@/components/common/PagedListFooter';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { OrderCard } from '@/components/orders/OrderCard';
import { StaleOrderNotice } from '@/components/orders/StaleOrderNotice';
import type { ScreenProps } from '@/navigation/routes';
import { useOrdersQuery } from '@/queries/orders';
import { MAX_CONTENT_WIDTH, spacing } from '@/theme';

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
      <QueryView
        query={query}
        skeleton={
          <View style={styles.list}>
            <GoodsListSkeleton />
          </View>
        }
      >
        {orders => (
          <FlatList
            data={orders}
            initialNumToRender={4}
            contentContainerStyle={styles.list}
            renderItem={({ item }) => (
              <OrderCard
                order={item}
                onPress={() => navigation.navigate('OrderDetail', { orderId: item.id })}
              />
            )}
            ListEmptyComponent={
              <EmptyView
                icon={Package}
                title={t('commerce.orders.emptyTitle')}
                message={t('commerce.orders.emptyMessage')}
                action={{
                  label: t('commerce.makeGoods'),
                  onPress: () => navigation.navigate('FormatPicker'),
                }}
              />
            }
            ListFooterComponent={<PagedListFooter query={query} />}
            refreshing={isRefreshing && !query.isPaused}
            onRefresh={refreshOrders}
            onEndReached={query.loadNextPage}
          />
        )}
      </QueryView>
      <StaleOrderNotice query={query} style={styles.notice} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  notice: { margin: spacing.lg },
});
