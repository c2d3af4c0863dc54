import type { KnipConfig } from 'knip';

export default {
  entry: [
    'functions/src/index.ts',
    'dev/{browser,e2e,functions,phone}/{index.ts,*.config.js}',
    'dev/simulator/main.ts',
    'test/**/*.test.{ts,tsx}',
  ],
  ignoreExportsUsedInFile: true,
} satisfies KnipConfig;
