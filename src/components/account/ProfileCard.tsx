import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Sheet } from '@/components/common/Sheet';
import { StatusPill } from '@/components/common/StatusPill';
import { ThemedText } from '@/components/common/ThemedText';
import { useCurrentUser } from '@/contexts/SessionContext';
import { spacing } from '@/theme';
import { Avatar } from './Avatar';
import { ProfileForm } from './ProfileForm';

export function ProfileCard() {
  const { t } = useTranslation();
  const { displayName, email, role } = useCurrentUser();
  const [isEditing, setIsEditing] = useState(false);
  const stopEditing = () => setIsEditing(false);
  return (
    <>
      <Card style={styles.card}>
        <Avatar displayName={displayName} size={56} />
        <View style={styles.identity}>
          <ThemedText variant="headline" numberOfLines={2}>
            {displayName}
          </ThemedText>
          <ThemedText variant="footnote" tone="muted" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </ThemedText>
          {role === 'staff' && <StatusPill tone="info" label={t('account.profile.staff')} />}
        </View>
        <IconButton
          icon={Pencil}
          iconSize={18}
          variant="tonal"
          label={t('account.profile.edit')}
          onPress={() => setIsEditing(true)}
        />
      </Card>
      <Sheet visible={isEditing} title={t('account.profile.edit')} onClose={stopEditing}>
        <ProfileForm onSaved={stopEditing} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  identity: { flex: 1, gap: spacing.xs / 2 },
});
