import { startBackend } from '@/dev/backend/startBackend';
import { runSupervised, waitForShutdown } from '@/dev/cli/supervisor';

runSupervised(async () => {
  await startBackend({ isInteractive: true });
  await waitForShutdown();
});
