import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';

it('exits with one line that names each missing or weak variable and no value', () => {
  const { status, stderr } = spawnSync(process.execPath, [`${import.meta.dirname}/main.ts`], {
    // Empty values override a developer's .env.
    env: { DATABASE_URL: '', SMTP_URL: '', TOKEN_SECRET: 'private-value', PORT: 'private-value' },
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stderr.trim().split('\n')).toHaveLength(1);
  for (const name of ['DATABASE_URL', 'SMTP_URL', 'TOKEN_SECRET', 'PORT']) expect(stderr).toContain(name);
  expect(stderr).not.toContain('private-value');
});
