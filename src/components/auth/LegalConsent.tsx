import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/common/ThemedText';
import { Touchable } from '@/components/common/Touchable';
import { useAppNavigation } from '@/navigation/routes';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme';

export function LegalConsent() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View>
      <ThemedText variant="footnote" tone="muted" centered>
        {t('account.welcome.consent')}
      </ThemedText>
      <View style={styles.links}>
        {(['terms', 'privacy'] as const).map(document => (
          <Touchable
            key={document}
            role="link"
            onPress={() => navigation.navigate('Legal', { document })}
            style={styles.link}
          >
            <ThemedText variant="footnote" bold tone="accent">
              {t(`account.legal.${document}.title`)}
            </ThemedText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: -spacing.sm,
  },
  link: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
});
