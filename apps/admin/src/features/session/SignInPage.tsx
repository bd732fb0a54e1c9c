import { CssBaseline, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { LoginForm, PasswordInput, required, TextInput } from 'react-admin';
import { FolderCard } from '../../ui/FolderCard.tsx';

export function SignInPage(): ReactElement {
  return (
    <Stack
      component="main"
      sx={{ minHeight: '90dvh', alignItems: 'center', justifyContent: 'center', gap: 3 }}
    >
      <CssBaseline />
      <img src="/assets/icon.svg" alt="" width={64} height={64} />
      <Typography component="h1" variant="h5">
        Мої права
      </Typography>
      <FolderCard label="Кабінет оператора">
        <LoginForm>
          <TextInput
            autoFocus
            source="email"
            label="ra.auth.email"
            type="email"
            autoComplete="username"
            validate={required()}
          />
          <PasswordInput
            source="password"
            label="ra.auth.password"
            autoComplete="current-password"
            validate={required()}
          />
        </LoginForm>
      </FolderCard>
    </Stack>
  );
}
