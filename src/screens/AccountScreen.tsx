import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { EmailVerificationPrompt } from '@/components/account/EmailVerificationPrompt';
import { PreferenceRow } from '@/components/account/PreferenceRow';
import { ProfileCard } from '@/components/account/ProfileCard';
import { SignOutRow } from '@/components/account/SignOutRow';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { SectionHeading } from '@/components/common/SectionHeading';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { TabProps } from '@/navigation/routes';

/** Each language is listed under its own name, so that a member can find it from any other. */
const LANGUAGE_NAMES = { ja: '日本語', en: 'English' };

export function AccountScreen({ navigation }: TabProps<'Account'>) {
  const { t } = useTranslation();
  const { hasPassword } = useCurrentUser();
  const { updatePreferences, ...preferences } = usePreferences();
  return (
    <Screen scroll title={t('common.tabs.Account')}>
      <ProfileCard />
      <EmailVerificationPrompt />

      <SectionHeading title={t('account.menu.shopping')} />
      <ListGroup>
        <ListRow
          icon={Package}
          label={t('account.menu.orders')}
          onPress={() => navigation.navigate('Orders')}
        />
        <ListRow
          icon={MapPin}
          label={t('account.menu.addresses')}
          onPress={() => navigation.navigate('Addresses')}
        />
      </ListGroup>

      <SectionHeading title={t('account.menu.settings')} />
      <ListGroup>
        <PreferenceRow
          icon={Languages}
          label={t('account.menu.language')}
          value={preferences.language}
          optionLabels={{ system: t('account.menu.system'), ...LANGUAGE_NAMES }}
          onChange={language => updatePreferences({ language })}
        />
        <PreferenceRow
          icon={SunMoon}
          label={t('account.menu.appearance')}
          value={preferences.appearance}
          optionLabels={{
            system: t('account.menu.system'),
            light: t('account.menu.light'),
            dark: t('account.menu.dark'),
          }}
          onChange={appearance => updatePreferences({ appearance })}
        />
        {hasPassword && (
          <ListRow
            icon={KeyRound}
            tone="info"
            label={t('account.changePassword.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
      </ListGroup>

      <SectionHeading title={t('account.menu.about')} />
      <ListGroup>
        <ListRow
          icon={FileText}
          tone="success"
          label={t('account.legal.terms.title')}
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <ListRow
          icon={ShieldCheck}
          tone="success"
          label={t('account.legal.privacy.title')}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <ListRow
          icon={Store}
          tone="success"
          label={t('account.menu.sellerNotice')}
          onPress={() => navigation.navigate('SellerNotice')}
        />
        <ListRow
          icon={Scale}
          tone="success"
          label={t('account.licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListGroup>

      <ListGroup>
        <SignOutRow />
        <ListRow
          icon={Trash}
          tone="danger"
          label={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
}
