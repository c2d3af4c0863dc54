import { buildSync } from 'esbuild';

import { getFunctionsBuildOptions } from '@/scripts/functionsBuildOptions';
import { buildTownList } from '@/scripts/places/buildTownList';

buildTownList();
buildSync(getFunctionsBuildOptions('functions/src/index.ts', 'functions/lib/index.js'));
