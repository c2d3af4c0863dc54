import { buildSync } from 'esbuild';

import { getFunctionsBuildOptions } from './functionsBuildOptions';
import { buildTownList } from './places/buildTownList';

buildTownList();
buildSync(getFunctionsBuildOptions('functions/src/index.ts', 'functions/lib/index.js'));
