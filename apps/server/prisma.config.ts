import { defineConfig } from '@prisma/orm-postgres/config';
import { definePrismaConfig } from 'prisma/config';

export default definePrismaConfig({
  skills: { check: false },
  orm: defineConfig({
    contract: './src/database/contract.prisma',
    db: { connection: process.env.DATABASE_URL },
  }),
});
