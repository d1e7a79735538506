import { Button, Center, Group, Paper, Stack, Text, TextInput, Title } from '@mantine/core';
import { loginRequestSchema } from '@surimono/contracts/auth';
import { ErrorNotice } from '../components/common/ErrorNotice';
import { Brand } from '../components/layout/Brand';
import { LanguageControl } from '../components/layout/LanguageControl';
import { useLocale } from '../hooks/useLocale';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useSignIn } from '../queries/session';
import classes from './SignInPage.module.css';

export function SignInPage() {
  const { t } = useLocale();
  const form = useSchemaForm(loginRequestSchema, { email: '', password: '' });
  const signIn = useSignIn();
  return (
    <Center component="main" className={classes.page}>
      <Paper w={420} p="xl" radius="xl" shadow="lg">
        <form noValidate onSubmit={form.onSubmit(values => signIn.mutate(values))}>
          <Stack>
            <Group justify="space-between" mb="sm">
              <Brand />
              <LanguageControl />
            </Group>
            <div>
              <Title>{t('account.signIn')}</Title>
              <Text size="sm" c="dimmed">
                {t('account.signInHint')}
              </Text>
            </div>
            <TextInput
              type="email"
              size="md"
              label={t('account.email')}
              autoComplete="username"
              autoFocus
              {...form.getInputProps('email')}
            />
            <TextInput
              type="password"
              size="md"
              label={t('account.password')}
              autoComplete="current-password"
              {...form.getInputProps('password')}
            />
            <ErrorNotice error={signIn.error} />
            <Button type="submit" size="md" mt={4} loading={signIn.isPending}>
              {t('account.signIn')}
            </Button>
            <Text size="xs" c="dimmed" ta="center">
              {t('account.resetHint')}
            </Text>
          </Stack>
        </form>
      </Paper>
    </Center>
  );
}
