import {
  Button,
  type MantineColorScheme,
  Popover,
  SegmentedControl,
  Stack,
  Text,
  UnstyledButton,
  useMantineColorScheme,
} from '@mantine/core';
import { LogOut } from 'lucide-react';
import { useLocale } from '../../hooks/useLocale';
import { useAccountQuery, useSignOut } from '../../queries/session';
import { InitialAvatar } from '../common/InitialAvatar';
import { Section } from '../common/Section';
import { LanguageControl } from './LanguageControl';
import classes from './layout.module.css';

const COLOR_SCHEMES = ['auto', 'light', 'dark'] as const;

export function AccountMenu() {
  const { t } = useLocale();
  const { data: user } = useAccountQuery();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const signOut = useSignOut();
  return (
    <Popover position="top-start" width={260} shadow="md" trapFocus returnFocus>
      <Popover.Target>
        <UnstyledButton className={classes.link} mt="auto" p={4} aria-label={t('account.menu')}>
          <InitialAvatar name={user?.displayName ?? ''} />
          <div className={classes.wideOnly}>
            <Text size="sm" fw={600} truncate>
              {user?.displayName}
            </Text>
            <Text size="xs" c="dimmed" truncate>
              {user?.email}
            </Text>
          </div>
        </UnstyledButton>
      </Popover.Target>
      <Popover.Dropdown>
        <Stack>
          <Section title={t('account.language')}>
            <LanguageControl />
          </Section>
          <Section title={t('account.appearance')}>
            <SegmentedControl<MantineColorScheme>
              aria-label={t('account.appearance')}
              size="xs"
              data={COLOR_SCHEMES.map(value => ({
                value,
                label: t(`account.colorSchemes.${value}`),
              }))}
              value={colorScheme}
              onChange={setColorScheme}
            />
          </Section>
          <Button
            variant="default"
            leftSection={<LogOut size={16} />}
            loading={signOut.isPending}
            onClick={() => signOut.mutate()}
          >
            {t('account.signOut')}
          </Button>
        </Stack>
      </Popover.Dropdown>
    </Popover>
  );
}
