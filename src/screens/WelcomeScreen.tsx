import { clampNumber } from '@surimono/document';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ArtworkCollage } from '@/components/auth/collage/ArtworkCollage';
import { LegalConsent } from '@/components/auth/LegalConsent';
import { RegistrationForm } from '@/components/auth/RegistrationForm';
import { SignInForm } from '@/components/auth/SignInForm';
import { SocialSignIn } from '@/components/auth/SocialSignIn';
import { Logo } from '@/components/common/Logo';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { ThemedText } from '@/components/common/ThemedText';
import { useSession } from '@/contexts/SessionContext';
import { spacing } from '@/theme';

const FORMS = { signIn: SignInForm, register: RegistrationForm };
/** The collage takes the height that the rest of the screen leaves. */
const CONTENT_HEIGHT = 590;
const MIN_COLLAGE_HEIGHT = 130;
const MAX_COLLAGE_HEIGHT = 440;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { hasExpired } = useSession();
  const insets = useSafeAreaInsets();
  const availableHeight = useSafeAreaFrame().height - CONTENT_HEIGHT;
  const collageHeight = clampNumber(availableHeight, MIN_COLLAGE_HEIGHT, MAX_COLLAGE_HEIGHT);
  const [mode, setMode] = useState<keyof typeof FORMS>('signIn');
  const [credentials, setCredentials] = useState({ email: '', password: '' });
  const scrollRef = useRef<ScrollView>(null);
  const formOffsetRef = useRef(0);
  const Form = FORMS[mode];

  // The form scrolls to the top, so that its button stays above the keyboard.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollTo({ y: collageHeight + formOffsetRef.current - insets.top }),
    );
    return () => subscription.remove();
  }, [collageHeight, insets.top]);

  function recordFormOffset({ nativeEvent }: LayoutChangeEvent) {
    formOffsetRef.current = nativeEvent.layout.y;
  }

  return (
    <Screen>
      <ScrollView ref={scrollRef} bounces={false} keyboardShouldPersistTaps="handled">
        <ArtworkCollage height={collageHeight} />
        <View style={styles.column}>
          <View style={styles.masthead}>
            <View style={styles.brand}>
              <Logo size={40} />
              <ThemedText role="heading" variant="display">
                Surimono
              </ThemedText>
            </View>
            <ThemedText tone="muted" centered>
              {t('account.welcome.promise')}
            </ThemedText>
          </View>
          {hasExpired && <Notice message={t('account.welcome.sessionExpired')} />}
          <View onLayout={recordFormOffset}>
            <SegmentedControl<typeof mode>
              options={[
                { value: 'signIn', label: t('account.welcome.signIn') },
                { value: 'register', label: t('account.welcome.register') },
              ]}
              value={mode}
              onChange={setMode}
            />
          </View>
          <Form
            credentials={credentials}
            onChange={changes => setCredentials(previous => ({ ...previous, ...changes }))}
          />
          <SocialSignIn />
          <LegalConsent />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  masthead: { gap: spacing.xs, paddingBottom: spacing.xs },
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
