import { mediaStore } from '../src/integrations/company-integrations';
import { requireMediaStore } from '../src/integrations/require-media-store';

try {
  requireMediaStore(mediaStore);
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}
