import {
  cardFormMessageSchema,
  type CardFormQuery,
  type TokenizedCard,
} from '@surimono/contracts/payments';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { Skeleton } from '@/components/common/Skeleton';
import { usePlatform } from '@/contexts/PlatformContext';
import { useLocale } from '@/i18n/useLocale';
import type { WebViewHandle } from '@/platform/PlatformServices';
import { createThemedStyles, CONTROL_HEIGHT, spacing, useTheme } from '@/theme';

const INITIAL_HEIGHT_PX = 270;
const LOAD_TIMEOUT_MS = 30_000;

interface CardEntryFrameProps {
  cardFormUrl: string;
  onTokenized(card: TokenizedCard): void;
}

/** An issuer's challenge page shares the WebView's bridge, so a message may have any form. */
function parseMessage(data: string) {
  try {
    return cardFormMessageSchema.parse(JSON.parse(data));
  } catch {
    return null;
  }
}

/** Embeds the server's card entry page. The card number stays inside that page. */
export function CardEntryFrame({ cardFormUrl, onTokenized }: CardEntryFrameProps) {
  const { t } = useTranslation();
  const { WebView } = usePlatform();
  const styles = useStyles();
  const [heightPx, setHeightPx] = useState<number>();
  const [hasFailed, setHasFailed] = useState(false);
  const webViewRef = useRef<WebViewHandle>(null);
  const { language } = useLocale();
  const theme = useTheme().isDark ? 'dark' : 'light';
  const [query] = useState<CardFormQuery>({ language, theme });
  const isLoaded = heightPx !== undefined;

  // A new URL would reload the page, discarding the typed card or an open challenge.
  useEffect(() => {
    if (isLoaded) {
      webViewRef.current?.postMessage(theme);
    }
  }, [isLoaded, theme]);

  const isLoading = !isLoaded && !hasFailed;
  useEffect(() => {
    if (isLoading) {
      const timer = setTimeout(() => setHasFailed(true), LOAD_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [isLoading]);

  if (hasFailed) {
    return (
      <Notice
        tone="danger"
        message={t('commerce.checkout.cardFormFailed')}
        action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <View style={{ height: heightPx ?? INITIAL_HEIGHT_PX }}>
      <WebView
        ref={webViewRef}
        source={{ uri: `${cardFormUrl}?${new URLSearchParams(query)}` }}
        accessibilityLabel={t('commerce.checkout.cardForm')}
        scrollEnabled={false}
        style={styles.page}
        onMessage={({ nativeEvent }) => {
          const message = parseMessage(nativeEvent.data);
          if (message?.type === 'resized') {
            setHeightPx(message.heightPx);
          } else if (message?.type === 'tokenized') {
            onTokenized(message);
          }
        }}
        onError={() => setHasFailed(true)}
        onHttpError={() => setHasFailed(true)}
      />
      {isLoading && (
        <View style={[StyleSheet.absoluteFill, styles.page, styles.skeleton]}>
          <Skeleton height={CONTROL_HEIGHT} />
          <Skeleton height={CONTROL_HEIGHT} />
          <Skeleton height={CONTROL_HEIGHT} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: { backgroundColor: colors.surfaceCard },
  skeleton: { gap: spacing.xl, paddingTop: spacing.xl },
}));
